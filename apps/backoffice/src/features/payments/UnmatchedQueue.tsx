import { unmatchedPayments, useListedBank } from '@lepta/client';
import { commands, isBanksOwnAccount, isTreasuryAccount, payerName, type BankPayment } from '@lepta/domain';
import {
  BankFields,
  Banner,
  Card,
  DividedList,
  FailureBanner,
  LabelValueRow,
  Row,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton, Queue } from '../../components';
import { RepaymentPreview } from '../loanPreviews/previews';
import { CorrectionPreview } from './previews';
import { paymentsStrings } from './strings';
import { TargetField, targetInput } from './TargetField';
import { TargetLink } from './TargetLink';

const assignForm = z.object({ target: targetInput });
const returnForm = commands.returnPayment.input.omit({ paymentId: true });

function UnmatchedPayment({ payment }: { payment: BankPayment }): ReactNode {
  const t = useStrings(paymentsStrings);
  const { money, numericDay } = useFormat();
  const { id: paymentId, amount, counterparty: payer, target, cause, note } = payment;
  const viaBank = isBanksOwnAccount(payer.account);
  const toPayer = isTreasuryAccount(payer.account) ? 'returnToTreasury' : 'returnMessage';
  const lookup = useListedBank(payer.bik);
  const subject = `${payerName(payer) || payer.name} · ${money(amount)}`;
  // A stranger's transfer usually goes back, so the wallet that it names is no suggestion.
  const fromStranger = cause === 'not-the-owner';
  const suggested = fromStranger ? null : target;
  const facts = {
    date: numericDay(payment.date),
    number: payment.number,
    payer: payer.name,
    inn: payer.inn,
    payerAccount: payer.account,
    bank: payer.bankName,
    purpose: payment.purpose,
  };
  return (
    <Card title={money(amount)} gap={16}>
      {cause && <Banner tone="warning" message={[t(`cause.${cause}`), note].filter(Boolean).join(': ')} />}
      <DividedList>
        {(Object.keys(facts) as (keyof typeof facts)[]).map((key) => (
          <LabelValueRow
            key={key}
            label={t(key === 'payerAccount' && viaBank ? 'banksAccount' : key)}
            value={facts[key] || '—'}
          />
        ))}
        {target && (
          <LabelValueRow
            label={t(suggested ? 'unmatched.likely' : 'unmatched.named')}
            value={<TargetLink target={target} />}
          />
        )}
      </DividedList>
      <Row wrap>
        <CommandButton
          command="assignPayment"
          title={t('unmatched.assign')}
          variant={fromStranger ? 'outline' : 'filled'}
          subject={subject}
          schema={assignForm}
          defaults={{ target: { to: suggested?.kind ?? 'investor', targetId: suggested?.id ?? '' } }}
          input={(values) => ({ paymentId, ...values.target })}
          done={t('entry.credited')}
          preview={(typed) => {
            const chosen = targetInput.safeParse(typed.target).data;
            return (
              chosen && (
                <CorrectionPreview paymentId={paymentId} assignTo={chosen}>
                  {chosen.to === 'loan' && <RepaymentPreview loanId={chosen.targetId} payment={payment} />}
                </CorrectionPreview>
              )
            );
          }}
        >
          {({ control }) => <TargetField control={control} name="target" />}
        </CommandButton>
        <CommandButton
          command="returnPayment"
          title={t('unmatched.return')}
          variant={fromStranger ? 'filled' : 'outline'}
          subject={subject}
          message={t(`unmatched.${viaBank ? 'returnToBank' : toPayer}`, {
            account: payer.account,
          })}
          ready={() => lookup.state !== 'no-bik'}
          schema={returnForm}
          defaults={{ bankName: payer.bankName, corrAccount: payer.corrAccount }}
          input={(bank) => ({ paymentId, ...bank })}
          done={t('unmatched.returned')}
        >
          {({ control }) =>
            lookup.state === 'no-bik' ? (
              <FailureBanner error={{ reason: 'payer-details-incomplete' }} />
            ) : (
              <BankFields control={control} lookup={lookup} />
            )
          }
        </CommandButton>
      </Row>
    </Card>
  );
}

export function UnmatchedQueue(): ReactNode {
  const t = useStrings(paymentsStrings);
  const { money, day } = useFormat();
  return (
    <Queue
      label={t('view.unmatched')}
      list={unmatchedPayments()}
      row={({ counterparty, cause, amount, date }) => ({
        title: payerName(counterparty) || counterparty.name || counterparty.account,
        caption: cause && t(`cause.${cause}`),
        value: money(amount),
        valueCaption: day(date),
      })}
      empty={{ state: 'success', title: t('unmatched.empty'), hint: t('unmatched.emptyHint') }}
      decidedBy={['assignPayment', 'returnPayment', 'reversePayment']}
      fate={({ status }) => ({
        message: t(`status.${status}`),
        record: ['Payments', { view: 'all', status }],
      })}
    >
      {(payment) => <UnmatchedPayment payment={payment} />}
    </Queue>
  );
}
