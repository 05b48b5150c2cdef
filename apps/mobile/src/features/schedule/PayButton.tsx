import type { Payable } from '@lepta/domain';
import { Button, type ButtonProps } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface PayButtonProps extends Omit<ButtonProps, 'onPress'> {
  loanId: string;
  payable: Payable;
}

/** Opens a bill, with its QR and bank details. */
export function PayButton({ loanId, payable, ...button }: PayButtonProps): ReactNode {
  const { navigate } = useNavigation();
  return <Button {...button} onPress={() => navigate('PaymentDetails', { loanId, installment: payable })} />;
}
