import type { ReactNode } from 'react';
import { Page } from '../../components';

export function SettingsScreen(): ReactNode {
  return <Page />;
}
