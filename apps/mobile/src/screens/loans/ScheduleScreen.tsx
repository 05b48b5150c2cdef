import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function ScheduleScreen(): ReactNode {
  return <Screen title="Schedule" />;
}
