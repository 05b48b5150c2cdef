import { shortCompanyName, type Rating } from '@lepta/domain';
import { RatingBadge, Row, Stack, Text, useFontScale } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export function BorrowerLine({
  rating,
  name,
  caption,
}: {
  rating: Rating;
  name: string;
  caption: string;
}): ReactNode {
  const fontScale = useFontScale();
  return (
    <Row gap={12}>
      <RatingBadge rating={rating} />
      <Stack gap={0} flex>
        <Text variant="label" numberOfLines={Math.ceil(2 * fontScale)}>
          {shortCompanyName(name)}
        </Text>
        <Text variant="caption" color="faint" numberOfLines={Math.ceil(fontScale)}>
          {caption}
        </Text>
      </Stack>
    </Row>
  );
}

type Figure = [value: string, caption: string];

/** Each figure keeps its column from card to card. */
const COLUMNS: ViewStyle[] = [
  { minWidth: '30%' },
  { flexGrow: 1, alignItems: 'center' },
  { minWidth: '36%', marginLeft: 'auto', alignItems: 'flex-end' },
];

/** The first is the main one. */
export function KeyFiguresRow({ figures }: { figures: [Figure, Figure, Figure] }): ReactNode {
  return (
    <Row wrap align="flex-end">
      {figures.map(([value, caption], index) => (
        <Stack key={caption} gap={0} style={COLUMNS[index]}>
          <Text variant={index === 0 ? 'figure' : 'subheading'} color={index === 0 ? 'primary' : 'text'}>
            {value}
          </Text>
          <Text variant="caption" color="faint">
            {caption}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
