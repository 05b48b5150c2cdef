import type { Rating } from '@lepta/domain';
import { RatingBadge, Row, Stack, Text } from '@lepta/ui';
import type { ReactNode } from 'react';

export function BorrowerLine({
  rating,
  name,
  caption,
}: {
  rating: Rating;
  name: string;
  caption: string;
}): ReactNode {
  return (
    <Row gap={12}>
      <RatingBadge rating={rating} />
      <Stack gap={0} flex>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="faint" numberOfLines={1}>
          {caption}
        </Text>
      </Stack>
    </Row>
  );
}

export function Figure({
  value,
  caption,
  main,
}: {
  value: string;
  caption: string;
  main?: boolean;
}): ReactNode {
  return (
    <Stack gap={0}>
      <Text variant={main ? 'figure' : 'subheading'} color={main ? 'primary' : 'text'}>
        {value}
      </Text>
      <Text variant="caption" color="faint">
        {caption}
      </Text>
    </Stack>
  );
}
