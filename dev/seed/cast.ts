import { rubles, type StaffRole } from '@lepta/domain';
import pMap from 'p-map';
import { emailOf, type DemoLogin } from '../demoLogins';
import { switchOnAutoInvest } from '../driver/investing';
import { deposit, saveAccount } from '../driver/money';
import {
  addBorrower,
  addInvestor,
  addStaff,
  setUpOperator,
  type Client,
  type Investor,
} from '../driver/people';
import type { Actor, Platform } from '../driver/platform';
import { importStatement, paidIn, statementFile } from '../driver/statements';
import type { Business } from './businesses';

/** At 10,000 ₽ each at the most, enough for the largest loan that was issued. */
const CROWD = 70;

const SURNAMES = [
  'Примеров',
  'Образцов',
  'Эскизов',
  'Макетов',
  'Пробин',
  'Условин',
  'Этюдов',
  'Сюжетов',
  'Набросков',
  'Черновиков',
  'Вымыслов',
];
const MEN = ['Андрей Петрович', 'Игорь Олегович', 'Тимур Ринатович', 'Павел Ильич', 'Максим Юрьевич'];
const WOMEN = ['Мария Павловна', 'Елена Игоревна', 'Алина Маратовна', 'Вера Андреевна', 'Дарья Львовна'];

export function fullNameOf(serial: number): string {
  const surname = SURNAMES[serial % SURNAMES.length];
  return serial % 2
    ? `${surname} ${MEN[serial % MEN.length]}`
    : `${surname}а ${WOMEN[serial % WOMEN.length]}`;
}

/** The investors who stand behind the demo's loans. */
export const CROWD_EMAILS = Array.from({ length: CROWD }, (_, index) => `crowd${index + 1}@lepta.test`);

export interface Cast {
  platform: Platform;
  admin: Actor;
  treasurer: Actor;
  credit: Actor;
  compliance: Actor;
  investor: Investor;
  trader: Investor;
  crowd: Investor[];
  borrowers: Record<string, Client>;
}

/** Opens the platform: its staff, its details and its first investors. */
export async function assembleCast(platform: Platform): Promise<Cast> {
  const hire = (login: DemoLogin, role: StaffRole, name: string): Promise<Actor> =>
    addStaff(platform, [role], { identifier: emailOf(login), name });
  const admin = await hire('admin', 'admin', 'Ольга Демидова');
  const treasurer = await hire('treasurer', 'treasury', 'Пётр Копейкин');
  const credit = await hire('credit', 'credit', 'Ирина Балансова');
  const compliance = await hire('compliance', 'compliance', 'Глеб Сверкин');
  await setUpOperator(platform, admin, { approver: treasurer, registerEntry: '000 (демо)' });

  const join = (identifier: string, fullName: string): Promise<Investor> =>
    addInvestor(platform, compliance, { identifier, fullName });
  const investor = await join(emailOf('investor'), 'Примерова Анна Сергеевна');
  const trader = await join(emailOf('trader'), 'Образцов Денис Викторович');
  for (const client of [investor, trader]) {
    await deposit(platform, treasurer, client, rubles(100_000));
    await saveAccount(platform, client);
  }

  const crowd = await pMap(CROWD_EMAILS, (email, index) => join(email, fullNameOf(index)), {
    concurrency: 8,
  });
  const transfers = crowd.map((member, index) =>
    paidIn(member, rubles(380_000 + (index % 12) * 10_000), member.reference),
  );
  await importStatement(platform, treasurer, await statementFile(platform, transfers));
  // Auto-invest fills a loan in one commit, where confirming each investment would take dozens.
  for (const [index, member] of crowd.entries())
    await switchOnAutoInvest(platform, member, { amountPerLoan: rubles(index % 5 ? 10_000 : 7_500) });
  await platform.backend.finishJobs();

  return { platform, admin, treasurer, credit, compliance, investor, trader, crowd, borrowers: {} };
}

/** Registers a company, unless it has borrowed before. */
export async function borrowerOf(
  { platform, compliance, borrowers }: Cast,
  { name, login, loan }: Business,
): Promise<Client> {
  return (borrowers[name] ??= await addBorrower(platform, compliance, {
    identifier: login && emailOf(login),
    fullName: fullNameOf(name.length + loan.termMonths),
    company: { name },
    amount: loan.amount,
  }));
}
