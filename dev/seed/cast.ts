import assert from 'node:assert';
import { MINUTE, type Instant, type StaffRole, type Strategy } from '@lepta/domain';
import { emailOf, type DemoLogin } from '../demoLogins';
import { callSeconded } from '../driver/approvals';
import { loadDirectory } from '../driver/directory';
import { bankDetails } from '../driver/fictional';
import { saveAccount } from '../driver/money';
import { addInvestor, addStaff, setUpOperator, type Client, type Investor } from '../driver/people';
import type { Actor, Platform } from '../driver/platform';
import { setUpTreasury } from '../driver/taxDesk';

const CROWD = 90;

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

/** The investors who stand behind the demo's loans, in the order of joining. */
export const CROWD_EMAILS = Array.from({ length: CROWD }, (_, index) => `crowd${index + 1}@lepta.test`);

export interface Member extends Investor {
  /** Null for one who picks loans by hand. */
  strategy: Strategy | null;
}

/** Everyone who has come to the platform so far. */
export interface Cast {
  platform: Platform;
  admin: Actor;
  treasurer: Actor;
  credit: Actor;
  compliance: Actor;
  investor: Investor;
  trader: Investor;
  crowd: Member[];
  /** By the business's name. */
  borrowers: Record<string, Client>;
  /** Each business's latest loan, by its name. */
  loanIds: Record<string, string>;
}

/** Something that happens at one moment of the demo. */
export interface Episode {
  at: Instant;
  play(cast: Cast): Promise<unknown>;
}

export function loanIdOf({ loanIds }: Cast, name: string): string {
  assert(loanIds[name], `${name} has not applied for a loan yet`);
  return loanIds[name];
}

export function borrowerOf({ borrowers }: Cast, name: string): Client {
  assert(borrowers[name], `${name} has not registered yet`);
  return borrowers[name];
}

/** The one who signs in as `crowdN@`. */
export function memberOf({ crowd }: Cast, number: number): Member {
  const member = crowd.find(({ identifier }) => identifier === CROWD_EMAILS[number - 1]);
  assert(member, `Member ${number} of the crowd has not joined yet`);
  return member;
}

/** People take a while between the steps of an episode. */
export function pause({ platform }: Cast, minutes: number): void {
  platform.now += minutes * MINUTE;
}

/** Opens the platform: its staff, its details, its tariff and the two demo investors. */
export async function assembleCast(platform: Platform): Promise<Cast> {
  const hire = (login: DemoLogin, role: StaffRole, name: string): Promise<Actor> =>
    addStaff(platform, [role], { identifier: emailOf(login), name });
  const admin = await hire('admin', 'admin', 'Ольга Демидова');
  await hire('colleague', 'admin', 'Марк Второв');
  const treasurer = await hire('treasurer', 'treasury', 'Пётр Копейкин');
  const credit = await hire('credit', 'credit', 'Ирина Балансова');
  const compliance = await hire('compliance', 'compliance', 'Глеб Сверкин');
  await loadDirectory(platform, treasurer);
  await setUpOperator(platform, admin, {
    approver: treasurer,
    registerEntry: '000 (демо)',
    tariff: { originationFeePercent: 2.5, sellerFeePercent: 0.5 },
  });
  await setUpTreasury(platform, treasurer);
  await callSeconded(platform, treasurer, 'proposeFeeAccount', bankDetails('company', 77));

  const join = (identifier: string, fullName: string): Promise<Investor> =>
    addInvestor(platform, compliance, { identifier, fullName });
  const investor = await join(emailOf('investor'), 'Примерова Анна Сергеевна');
  const trader = await join(emailOf('trader'), 'Образцов Денис Викторович');
  for (const client of [investor, trader]) await saveAccount(platform, client);

  const staff = { admin, treasurer, credit, compliance };
  return { platform, ...staff, investor, trader, crowd: [], borrowers: {}, loanIds: {} };
}
