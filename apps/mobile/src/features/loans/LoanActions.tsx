import { useCommand } from '@lepta/client';
import { canChangePayoutAccount, stageOf, type Loan } from '@lepta/domain';
import { Button, Card, ConfirmDialog, ListRow, Ruled, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { myLoanStrings } from './strings';

function WithdrawButton({ loanId }: { loanId: string }): ReactNode {
  const t = useStrings(myLoanStrings);
  const [asking, setAsking] = useState(false);
  const withdraw = useCommand('withdrawApplication');
  const close = (): void => {
    setAsking(false);
    withdraw.reset();
  };
  return (
    <>
      <Button variant="danger" title={t('withdraw.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmTitle={t('withdraw.confirm')}
        loading={withdraw.isPending}
        error={withdraw.error}
        onConfirm={() => withdraw.mutate({ loanId }, { onSuccess: close })}
        onClose={close}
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
          <Ruled>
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
          </Ruled>
        </Card>
      )}
      {loan.status === 'review' && <WithdrawButton {...params} />}
    </>
  );
}
