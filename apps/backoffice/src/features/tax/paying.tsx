import { taxSettings, useDocument } from '@lepta/client';
import { rublesInput, taxPeriodName, type TaxPeriod } from '@lepta/domain';
import { Banner, FormMoney, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton, listed } from '../../components';
import { taxStrings } from './strings';
import type { RunningTax } from './useRunningTax';

const advanceForm = z.object({ amount: rublesInput });

export function PayTaxButton({ period }: { period: TaxPeriod }): ReactNode {
  const t = useStrings(taxStrings);
  const { money } = useFormat();
  const treasury = useDocument(taxSettings()).data?.treasury;
  const amount = period.payable - period.sent;
  return (
    <CommandButton
      command="payTax"
      size="sm"
      title={t('pay.title')}
      disabled={!treasury}
      subject={listed(t('taxFor', { period: taxPeriodName(period) }), money(amount))}
      message={treasury ? t('pay.message', treasury) : undefined}
      restsOn={amount}
      input={() => ({ periodId: period.id })}
      done={t('pay.done')}
    />
  );
}

export function AdvanceBanner({ running }: { running: RunningTax }): ReactNode {
  const t = useStrings(taxStrings);
  const treasury = useDocument(taxSettings()).data?.treasury;
  return (
    <Banner
      tone={running.needsAdvance ? 'warning' : 'neutral'}
      icon="calendar-alert"
      title={t('advance.heading', { date: running.deadline })}
      message={t(running.needsAdvance ? 'advance.why' : 'advance.covered', { amount: running.expected })}
    >
      <Row>
        <CommandButton
          command="payTax"
          size="sm"
          variant="outline"
          title={t('advance.title')}
          disabled={!treasury}
          subject={t('taxFor', { period: taxPeriodName(running) })}
          message={treasury ? t('pay.message', treasury) : undefined}
          schema={advanceForm}
          defaults={{ amount: '' }}
          input={(advance) => ({ periodId: running.id, advance })}
          done={t('pay.done')}
        >
          {({ control }) => (
            <FormMoney control={control} name="amount" label={t('advance.amount')} hint={t('advance.hint')} />
          )}
        </CommandButton>
      </Row>
    </Banner>
  );
}
