import { loanById, useDocument } from '@lepta/client';
import type { Recovery } from '@lepta/domain';
import { Banner, Card, DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CollectionNotesCard } from './CollectionNotesCard';
import { positionStrings } from './strings';

/** How collection stands, and what it has brought. Only the loan says whether it has ended. */
export function DefaultCards({ loanId, recovery }: { loanId: string; recovery: Recovery }): ReactNode {
  const t = useStrings(positionStrings);
  const { money } = useFormat();
  const endedAt = useDocument(loanById(loanId)).data?.servicing?.collectionEndedAt;
  const goesOn = endedAt === null;
  const { defaultedAt, owed, recovered, left } = recovery;
  return (
    <>
      {goesOn && <Banner tone="warning" message={t(left > 0 ? 'default' : 'recovery.interestLeft')} />}
      {!!endedAt && (
        <Banner
          testID="collection-ended"
          title={t('recovery.ended', { date: endedAt })}
          message={t('recovery.endedHint')}
        />
      )}
      <Card
        testID="recovery"
        title={t('recovery.title')}
        subtitle={t('recovery.since', { date: defaultedAt })}
        gap={4}
      >
        <DividedList>
          <LabelValueRow label={t('recovery.owed')} value={money(owed)} />
          <LabelValueRow
            label={t('recovery.recovered')}
            value={money(recovered)}
            color={recovered > 0 ? 'success' : 'text'}
          />
          <LabelValueRow strong label={t(endedAt ? 'recovery.lost' : 'recovery.left')} value={money(left)} />
        </DividedList>
      </Card>
      <CollectionNotesCard loanId={loanId} expected={goesOn} />
    </>
  );
}
