import type { DefaultFigures } from '@lepta/domain';
import { Icon, Row, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { statsStrings } from './strings';

export function RiskNote({ text }: { text: string }): ReactNode {
  return (
    <Row align="flex-start" testID="risk-note">
      <Icon name="alert-outline" size={18} color="warning" />
      <Text variant="caption" weight="medium" color="warning" flex>
        {text}
      </Text>
    </Row>
  );
}

/** The warning that goes with these years' default rates, if any is young or may be. */
export function YoungYearsNote({
  years,
}: {
  years: { year: string; young: DefaultFigures['young'] }[];
}): ReactNode {
  const t = useStrings(statsStrings);
  if (years.some(({ young }) => young === null)) return <RiskNote text={t('incomplete')} />;
  const young = years.filter((each) => each.young).map(({ year }) => year);
  const year = young.pop();
  if (!year) return null;
  return (
    <RiskNote
      text={
        young.length > 0 ? t('youngYears', { earlier: young.join(', '), year }) : t('youngYear', { year })
      }
    />
  );
}
