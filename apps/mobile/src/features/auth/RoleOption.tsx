import type { Role } from '@lepta/domain';
import { Card, checkable, IconDisc, RadioMark, Row, Text, Touchable, useStrings, useTheme } from '@lepta/ui';
import type { ReactNode } from 'react';
import { authStrings } from './strings';

const ICONS = { investor: 'chart-line', borrower: 'storefront-outline' } as const;

interface RoleOptionProps {
  option: Role;
  chosen: boolean;
  onPress: () => void;
}

export function RoleOption({ option, chosen, onPress }: RoleOptionProps): ReactNode {
  const t = useStrings(authStrings);
  const { colors } = useTheme();
  return (
    <Touchable {...checkable('radio', chosen, onPress)}>
      <Card style={chosen && { borderColor: colors.primary }}>
        <Row gap={12}>
          <IconDisc name={ICONS[option]} size={48} />
          <Text variant="heading" flex>
            {t(`role.${option}.title`)}
          </Text>
          <RadioMark chosen={chosen} />
        </Row>
        <Text color="secondary">{t(`role.${option}.hint`)}</Text>
      </Card>
    </Touchable>
  );
}
