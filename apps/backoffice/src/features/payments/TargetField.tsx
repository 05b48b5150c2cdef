import { loanById, loansOfBorrower, useDocument, useList } from '@lepta/client';
import { PAYMENT_TARGETS, problem } from '@lepta/domain';
import { ChoiceChips, Field, useField, useFormat, useStrings, type Bound } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { ClientPicker } from '../clients/ClientPicker';
import { paymentsStrings } from './strings';

export const targetInput = z
  .object({ to: z.enum(PAYMENT_TARGETS), targetId: z.string() })
  .refine(({ targetId }) => targetId !== '', problem('required'));

export type Target = z.output<typeof targetInput>;

interface LoanPickerProps {
  loanId: string;
  onChange: (loanId: string) => void;
  error?: string;
}

function LoanPicker({ loanId, onChange, error }: LoanPickerProps): ReactNode {
  const t = useStrings(paymentsStrings);
  const { numericDay } = useFormat();
  const [picked, pick] = useState<string | null>(null);
  const suggested = useDocument(loanId ? loanById(loanId) : null).data;
  const borrowerId = picked ?? suggested?.borrowerId ?? null;
  const loans = useList(
    borrowerId ? loansOfBorrower(borrowerId, ['active', 'overdue', 'default']) : null,
  ).data;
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
            options={loans.map(({ id, amount, issuedAt, createdAt }) => ({
              value: id,
              label: t('target.loanOption', { amount, date: numericDay(issuedAt ?? createdAt) }),
            }))}
            value={loanId}
            onChange={onChange}
          />
        </Field>
      )}
    </>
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
    </>
  );
}
