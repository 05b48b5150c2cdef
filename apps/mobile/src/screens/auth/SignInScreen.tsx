import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function SignInScreen(): ReactNode {
  return <Screen title="SignIn" />;
}
