import { loanById, loansOfBorrower, taxPeriods, useDocument, useList } from '@lepta/client';
import { PAYMENT_TARGETS, problem, taxPeriodName } from '@lepta/domain';
import { ChoiceChips, commonStrings, Field, useField, useFormat, useStrings, type Bound } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { listed } from '../../components';
import { ClientPicker } from '../clients/ClientPicker';
import { paymentsStrings } from './strings';

export const targetInput = z
  .object({ to: z.enum(PAYMENT_TARGETS), targetId: z.string() })
  .refine(({ targetId }) => targetId !== '', problem('required'));

export type Target = z.output<typeof targetInput>;

/** The loan that has been chosen so far, if any. */
export const loanIdOf = (target?: Partial<Target>): string | undefined =>
  target?.to === 'loan' ? target.targetId : undefined;

/** A repaid loan still takes its late charge, and money that reached the bank before it was repaid. */
const ISSUED = ['active', 'overdue', 'default', 'repaid'] as const;

interface PickerProps {
  onChange: (id: string) => void;
  error?: string;
}

function LoanPicker({ loanId, onChange, error }: PickerProps & { loanId: string }): ReactNode {
  const t = useStrings(paymentsStrings);
  const common = useStrings(commonStrings);
  const { numericDay } = useFormat();
  const [picked, pick] = useState<string | null>(null);
  const suggested = useDocument(loanId ? loanById(loanId) : null).data;
  const borrowerId = picked ?? suggested?.borrowerId ?? null;
  const loans = useList(borrowerId ? loansOfBorrower(borrowerId, ISSUED) : null).data;
  return (
    <>
      <ClientPicker
        label={t('target.pickBorrower')}
        role="borrower"
        value={borrowerId}
        error={borrowerId ? undefined : error}
        onChange={(borrower) => {
          pick(borrower?.id ?? null);
          onChange('');
        }}
      />
      {loans && (
        <Field label={t('target.loan')} error={loans.length === 0 ? t('target.noLoans') : error}>
          <ChoiceChips
            label={t('target.loan')}
            options={loans.map(({ id, amount, issuedAt, createdAt, status }) => ({
              value: id,
              label: listed(
                t('target.loanOption', { amount, date: numericDay(issuedAt ?? createdAt) }),
                status === 'repaid' && common('loanStatus.repaid'),
              ),
            }))}
            value={loanId}
            onChange={onChange}
          />
        </Field>
      )}
    </>
  );
}

/** The Treasury sends an order back within days. */
const RECENT_TAX_PERIODS = 8;

function TaxPayoutPicker({ payoutId, onChange, error }: PickerProps & { payoutId: string }): ReactNode {
  const t = useStrings(paymentsStrings);
  const { money } = useFormat();
  const periods = useList({ ...taxPeriods(), limit: RECENT_TAX_PERIODS }).data;
  const options = (periods ?? []).flatMap((period) =>
    period.paidOn && period.payoutId
      ? { value: period.payoutId, label: listed(taxPeriodName(period), money(period.paid)) }
      : [],
  );
  return (
    <Field
      label={t('target.taxPayout')}
      error={periods && options.length === 0 ? t('target.noTaxPayouts') : error}
    >
      <ChoiceChips label={t('target.taxPayout')} options={options} value={payoutId} onChange={onChange} />
    </Field>
  );
}

/** Chooses whose money a payment is. The field holds a `Target`. */
export function TargetField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const t = useStrings(paymentsStrings);
  const { value, onChange, error } = useField(bound);
  const { to, targetId }: Target = value;
  const choose = (id = ''): void => onChange({ to, targetId: id });
  return (
    <>
      <Field label={t('target.label')} hint={to === 'operator' ? t('target.operatorHint') : undefined}>
        <ChoiceChips
          label={t('target.label')}
          options={PAYMENT_TARGETS.map((kind) => ({ value: kind, label: t(`target.${kind}`) }))}
          value={to}
          onChange={(kind) => onChange({ to: kind, targetId: kind === 'operator' ? kind : '' })}
        />
      </Field>
      {to === 'investor' && (
        <ClientPicker
          label={t('target.pickInvestor')}
          role="investor"
          value={targetId}
          error={error}
          onChange={(investor) => choose(investor?.id)}
        />
      )}
      {to === 'loan' && <LoanPicker loanId={targetId} error={error} onChange={choose} />}
      {to === 'tax' && <TaxPayoutPicker payoutId={targetId} error={error} onChange={choose} />}
    </>
  );
}
