export const DEMO_LOGINS = {
  investor: 'Investor with money and a portfolio',
  trader: 'Investor with offers on the market',
  empty: 'Approved investor with 0 ₽',
  pending: 'Investor whose identity check waits',
  borrower: 'Borrower who is repaying a loan',
  admin: 'Back-office: every desk',
  colleague: 'Back-office: a second admin, to approve',
  treasurer: 'Back-office: payments and payouts',
  compliance: 'Back-office: identity checks and clients',
  credit: 'Back-office: applications and loans',
  newcomer: 'Has not chosen a role',
  fresh: 'Investor before the identity check',
  rejected: 'Investor whose identity check was rejected',
  founder: 'Borrower before the identity check',
  applicant: 'Borrower with a draft application',
  review: 'Borrower in review, with a question to answer',
  offered: 'Borrower with terms to accept, for a smaller sum',
  raising: 'Borrower whose loan has raised 99%',
  proprietor: 'Sole proprietor whose loan is raising money',
  funded: 'Borrower who waits for the payout',
  late: 'Borrower in arrears',
  defaulted: 'Borrower in default',
};

export type DemoLogin = keyof typeof DEMO_LOGINS;

export const emailOf = (login: DemoLogin): string => `${login}@lepta.test`;
