import { payoutById, useDocument } from '@lepta/client';
import { taxPeriodName, type TaxPeriod } from '@lepta/domain';
import { Badge, Row, Stack, Text, useFormat, useStrings, type Tone } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link, Table } from '../../components';
import { useToday } from '../../hooks';
import { ExportRegisterButton } from './ExportRegisterButton';
import { PayTaxButton } from './paying';
import { standingOf, type TaxStanding } from './standing';
import { taxStrings } from './strings';
import { useLeftOut } from './useLeftOut';

const TONES: Record<TaxStanding, Tone> = {
  running: 'neutral',
  closing: 'neutral',
  incomplete: 'error',
  nothing: 'neutral',
  due: 'warning',
  sent: 'info',
  overdue: 'error',
  paid: 'success',
  paidLate: 'warning',
};

/** Its notes explain why what is payable is not the tax, or what is paid is not what is payable. */
function Standing({ period }: { period: TaxPeriod }): ReactNode {
  const t = useStrings(taxStrings);
  const { numericDay } = useFormat();
  const { refunded, advance = 0, offset, payable, sent, paid, paidOn } = period;
  const standing = standingOf(period, useToday(), useLeftOut().from);
  const notes = { refunded, advance, offset, partPaid: paid < payable ? paid : 0 };
  return (
    <Stack gap={2} padding={4}>
      <Row wrap gap={8}>
        <Badge label={t(`standing.${standing}`)} tone={TONES[standing]} />
        {!!paidOn && paid >= payable && (
          <Text variant="caption" color="faint">
            {numericDay(paidOn)}
          </Text>
        )}
        {sent > paid && <PayoutLink payoutId={period.payoutId} />}
      </Row>
      {(Object.keys(notes) as (keyof typeof notes)[])
        .filter((note) => notes[note] > 0)
        .map((note) => (
          <Text key={note} variant="caption" color="faint">
            {t(`note.${note}`, { amount: notes[note] })}
          </Text>
        ))}
    </Stack>
  );
}

function PayoutLink({ payoutId }: Pick<TaxPeriod, 'payoutId'>): ReactNode {
  const t = useStrings(taxStrings);
  const payout = useDocument(payoutId ? payoutById(payoutId) : null).data;
  if (!payout) return null;
  return payout.batchId ? (
    <Link to={['Payouts', { view: 'batches', item: payout.batchId }]}>{t('inBatch')}</Link>
  ) : (
    <Link to={['Payouts', { view: 'queue', item: payout.id }]}>{t('inQueue')}</Link>
  );
}

function actionsOn(period: TaxPeriod): ReactNode {
  const isPayable = period.status !== 'closing' && period.payable > period.sent;
  const hasRegister = period.status === 'closed' && period.investors > 0;
  if (!isPayable && !hasRegister) return '—';
  return (
    <Row padding={4}>
      {isPayable && <PayTaxButton period={period} />}
      {hasRegister && <ExportRegisterButton periodId={period.id} />}
    </Row>
  );
}

export function PeriodsTable({ periods }: { periods: TaxPeriod[] }): ReactNode {
  const t = useStrings(taxStrings);
  const { numericDay } = useFormat();
  const onceClosed = (field: 'base' | 'tax' | 'payable') => (period: TaxPeriod) =>
    period.status === 'closed' ? period[field] : null;
  return (
    <Table
      label={t('periods')}
      items={periods}
      columns={[
        { title: t('period'), kind: 'code', value: taxPeriodName },
        { title: t('base'), kind: 'money', value: onceClosed('base') },
        { title: t('tax'), kind: 'money', value: onceClosed('tax') },
        { title: t('payable'), kind: 'money', value: onceClosed('payable') },
        { title: t('deadline'), kind: 'code', value: ({ deadline }) => numericDay(deadline) },
        { title: t('state'), cell: (period) => <Standing period={period} /> },
        { title: t('actions'), cell: actionsOn },
      ]}
    />
  );
}
