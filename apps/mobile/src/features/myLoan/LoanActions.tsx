import { canChangePayoutAccount, stageOf, type Loan } from '@lepta/domain';
import { Button, Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { myLoanStrings } from './strings';

function WithdrawButton({ loanId }: { loanId: string }): ReactNode {
  const t = useStrings(myLoanStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" title={t('withdraw.action')} onPress={() => setAsking(true)} />
      <CommandDialog
        danger
        command="withdrawApplication"
        input={{ loanId }}
        visible={asking}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmTitle={t('withdraw.confirm')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** What a borrower can still look up or change before the loan is issued. */
export function LoanActions({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const { navigate } = useNavigation();
  const params = { loanId: loan.id };
  return (
    <>
      {['accepted', 'fundraising', 'funded'].includes(stageOf(loan)) && (
        <Card rows>
          <DividedList>
            <ListRow
              icon="file-document-outline"
              title={t('terms')}
              onPress={() => navigate('Terms', params)}
            />
            {canChangePayoutAccount(loan) && (
              <ListRow
                icon="bank-outline"
                title={t('payoutAccount')}
                onPress={() => navigate('PayoutAccount', params)}
              />
            )}
          </DividedList>
        </Card>
      )}
      {loan.status === 'review' && <WithdrawButton {...params} />}
    </>
  );
}
