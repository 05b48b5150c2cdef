import type { WebApp } from './stack/addresses';

export const DEMO_LOGINS = {
  investor: { app: 'app', about: 'Approved, with money and a portfolio' },
  trader: { app: 'app', about: 'Approved, with offers on the market' },
  empty: { app: 'app', about: 'Approved, with 0 ₽' },
  pending: { app: 'app', about: 'Waits for the identity check' },
  borrower: { app: 'app', about: 'Repays a loan' },
  admin: { app: 'backoffice', about: 'Holds every staff role' },
  treasurer: { app: 'backoffice', about: 'Payments, payouts, reconciliation' },
} satisfies Record<string, { app: WebApp; about: string }>;

export type DemoLogin = keyof typeof DEMO_LOGINS;

export const emailOf = (login: string): string => `${login}@lepta.test`;
