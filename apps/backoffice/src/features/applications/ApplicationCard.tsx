import { loanFileOf, useDocument } from '@lepta/client';
import { blankAsNull, dateInput, isRated, LOAN_LIMITS, type Loan } from '@lepta/domain';
import {
  Card,
  commonStrings,
  DividedList,
  FormText,
  LabelValueRow,
  Row,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton, CommandWithReasonButton, Link } from '../../components';
import { loanFieldStrings } from '../loans/strings';
import { applicationsStrings } from './strings';
import { termsSeen } from './termsSeen';

const deadlineForm = z.object({ lastDay: blankAsNull(dateInput) });

function DecisionButtons({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationsStrings);
  const { id: loanId, companyName } = loan;
  return (
    <Row wrap>
      {isRated(loan) && loan.termsAcceptedAt !== null && (
        <CommandButton
          command="publishLoan"
          size="sm"
          title={t('publish')}
          subject={companyName}
          message={t('publishMessage', { amount: loan.amount, rate: loan.rate, rating: loan.rating })}
          seen={termsSeen(loan)}
          schema={deadlineForm}
          defaults={{ lastDay: '' }}
          input={({ lastDay }) => ({ loanId, lastDay })}
          done={t('published')}
        >
          {({ control }) => (
            <FormText
              control={control}
              name="lastDay"
              label={t('lastDay')}
              hint={t('lastDayHint', LOAN_LIMITS.fundraisingDays)}
              autoFocus
            />
          )}
        </CommandButton>
      )}
      <CommandWithReasonButton
        command="rejectApplication"
        size="sm"
        title={t('reject')}
        subject={companyName}
        hint={t('rejectHint')}
        seen={termsSeen(loan)}
        input={({ cause }) => ({ loanId, cause })}
        done={t('rejected')}
      />
    </Row>
  );
}

export function ApplicationCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const file = useDocument(loanFileOf(loan.id)).data;
  return (
    <Card
      title={`${format.money(loan.amount)} · ${common('months', { count: loan.termMonths })}`}
      subtitle={`${t('appliedAt')} ${format.dateTime(loan.createdAt)}`}
      action={<DecisionButtons loan={loan} />}
    >
      <DividedList>
        <LabelValueRow
          label={t('company')}
          value={<Link to={['Client', { userId: loan.borrowerId }]}>{loan.companyName}</Link>}
        />
        <LabelValueRow label={t('inn')} value={file?.companyInn ?? '—'} />
        <LabelValueRow label={t('purpose')} value={loan.purpose} />
      </DividedList>
    </Card>
  );
}
