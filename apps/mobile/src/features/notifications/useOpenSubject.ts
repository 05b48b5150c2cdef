import type { FeedEntry } from '@lepta/domain';
import { useNavigation } from '@react-navigation/native';
import { useMe, useOpenTab } from '@/hooks';

/** Opens the screen that a notice is about. */
export function useOpenSubject(): (notice: FeedEntry['notice']) => void {
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const isInvestor = useMe().role === 'investor';

  return (notice) => {
    switch (notice.kind) {
      case 'identity-approved':
      case 'identity-rejected':
        return navigate('Identity');
      case 'identifier-changed':
      case 'money-held':
        return navigate('Security');
      case 'qualification-approved':
      case 'qualification-rejected':
        return navigate('Qualification');
      case 'other-platforms-asked':
        return navigate('YearlyLimit');
      case 'tax-residency-changed':
        return navigate('Tax');
      case 'bank-account-changed':
        return isInvestor ? navigate('BankAccount') : openTab('MyLoan');
      case 'basket-done':
        return navigate('BasketReceipt', { basketId: notice.basketId });
      case 'standing-withdrawal-sent':
      case 'standing-withdrawal-waits':
      case 'standing-withdrawal-stopped':
        return navigate('StandingWithdrawal');
      case 'offer-sold':
        return navigate('PositionDetail', { positionId: notice.positionId });
      case 'restructuring-offered':
      case 'restructuring-declined':
        return navigate('Restructuring', { loanId: notice.loanId });
      case 'repayment-received':
        return notice.short > 0
          ? openTab('Schedule', { loanId: notice.loanId })
          : navigate('Repayments', { loanId: notice.loanId });
      case 'installment-due':
      case 'arrears-reminder':
      case 'repayment-reversed':
      case 'late-charge-waived':
        return openTab('Schedule', { loanId: notice.loanId });
    }
    if ('cashOutId' in notice) return navigate('CashOutProgress', { cashOutId: notice.cashOutId });
    if (!('loanId' in notice)) return navigate('History');
    const params = { loanId: notice.loanId };
    return isInvestor ? navigate('LoanDetail', params) : openTab('MyLoan', params);
  };
}
