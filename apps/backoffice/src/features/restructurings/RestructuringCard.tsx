import { restructuringOf, useDocument } from '@lepta/client';
import { isOnOffer, isOnSchedule, isUnderTalks, type IssuedLoan, type Restructuring } from '@lepta/domain';
import { Card, DividedList, LabelValueRow, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useStaff, useToday } from '../../hooks';
import { EndTalksButton } from './EndTalksButton';
import { ProposeButton } from './ProposeButton';
import { restructuringStrings } from './strings';

/** Where the talks about a loan's restructuring stand, with what credit staff can do next. */
export function RestructuringCard({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(restructuringStrings);
  const today = useToday();
  const mayPropose = useStaff().mayCall('proposeRestructuring') && isOnSchedule(loan);
  const latest = useDocument(restructuringOf(loan.id)).data;
  const talks = latest && isUnderTalks(latest, today) ? latest : null;
  if (latest === undefined || !(talks || mayPropose)) return null;

  function stageOf(restructuring: Restructuring): string {
    const { status, lastDay, updatedAt } = restructuring;
    if (status !== 'offered') return t(`stage.${status}`, { date: updatedAt });
    return t(isOnOffer(restructuring, today) ? 'stage.offered' : 'stage.expired', {
      date: lastDay ?? updatedAt,
    });
  }

  const buttons = (
    <Row wrap>
      {mayPropose && <ProposeButton loan={loan} talks={talks} />}
      {talks && <EndTalksButton talks={talks} />}
    </Row>
  );
  return (
    <Card
      title={t('title')}
      action={buttons}
      subtitle={latest ? stageOf(latest) : t('stage.none')}
      testID="restructuring"
    >
      {talks && (
        <DividedList>
          <LabelValueRow label={t('months')} value={talks.months} />
          <LabelValueRow label={t('holidayMonths')} value={talks.holidayMonths} />
          {talks.reason !== null && <LabelValueRow label={t('reason')} value={talks.reason} />}
        </DividedList>
      )}
    </Card>
  );
}
