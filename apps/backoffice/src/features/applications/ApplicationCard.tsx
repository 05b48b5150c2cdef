import {
  blankAsNull,
  dateInput,
  isRated,
  LOAN_LIMITS,
  NBSP,
  openQuestions,
  type Loan,
  type LoanFile,
} from '@lepta/domain';
import {
  Banner,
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
import { CommandButton, CommandWithReasonButton } from '../../components';
import { loanFieldStrings } from '../loans/strings';
import { applicationsStrings } from './strings';
import { termsSeen } from './termsSeen';

const deadlineForm = z.object({ lastDay: blankAsNull(dateInput) });

interface ApplicationProps {
  loan: Loan;
  file: LoanFile;
}

function DecisionButtons({ loan, file }: ApplicationProps): ReactNode {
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
            <>
              {openQuestions(loan, file).length > 0 && <Banner tone="warning" message={t('stillAsked')} />}
              <FormText
                control={control}
                name="lastDay"
                label={t('lastDay')}
                hint={t('lastDayHint', LOAN_LIMITS.fundraisingDays)}
                autoFocus
              />
            </>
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

/** What was asked for, and the decision on it. */
export function ApplicationCard({ loan, file }: ApplicationProps): ReactNode {
  const { asked } = file;
  const t = useStrings(applicationsStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const sizeOf = ({ amount, termMonths }: LoanFile['asked']): string =>
    `${format.money(amount)} · ${common('months', { count: termMonths }).replace(' ', NBSP)}`;
  return (
    <Card
      title={sizeOf(asked)}
      subtitle={`${field('appliedAt')} ${format.dateTime(loan.createdAt)}`}
      action={<DecisionButtons loan={loan} file={file} />}
    >
      <DividedList>
        <LabelValueRow label={field('purpose')} value={loan.purpose} />
        {sizeOf(loan) !== sizeOf(asked) && <LabelValueRow label={t('counterOffer')} value={sizeOf(loan)} />}
      </DividedList>
    </Card>
  );
}
