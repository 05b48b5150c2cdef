import type { ReactNode } from 'react';
import { Progress } from '@/features/cashOut/Progress';
import type { ScreenProps } from '@/navigation/routes';

export function CashOutProgressScreen({ route }: ScreenProps<'CashOutProgress'>): ReactNode {
  return <Progress cashOutId={route.params.cashOutId} />;
}
