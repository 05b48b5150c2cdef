import assert from 'node:assert';
import {
  LOAN_LIMITS,
  newUser,
  proprietorName,
  type BankDetails,
  type InputOf,
  type Kopecks,
  type Operator,
  type Role,
  type StaffRole,
  type Tariff,
} from '@lepta/domain';
import { assignIdentifier } from '../../apps/functions/src/identity/identifiers';
import { enrol } from '../../apps/functions/src/staff/members';
import { newId } from '../../apps/functions/src/core/store/ids';
import {
  bankDetails,
  companyInn,
  fictionalPassport,
  fictionalPhone,
  nextSerial,
  ogrn,
  ogrnip,
  personInn,
} from './fictional';
import type { Actor, Platform } from './platform';

export interface Client extends Actor {
  /** The company's name and INN if there is one, or else the person's. */
  name: string;
  inn: string;
}

export interface Investor extends Client {
  reference: string;
}

export interface ClientOptions {
  identifier?: string;
  fullName?: string;
  inn?: string;
  company?: { name?: string; inn?: string; ogrn?: string };
  /** What a borrower asks for. */
  amount?: Kopecks;
}

/** Enrols a member of staff with no admin to ask, as the first one is. */
export async function addStaff(
  platform: Platform,
  roles: StaffRole[] = ['admin'],
  { identifier = `staff${nextSerial()}@lepta.test`, name = 'Ольга Демидова' } = {},
): Promise<Actor> {
  const { staffId } = await platform.store.guarded((work) => enrol(work, { identifier, name, roles }));
  return { id: staffId, identifier };
}

/** A client who has signed up and chosen a role. It skips the sign-in code, whose limits would slow a crowd. */
export async function register(
  platform: Platform,
  role: Role,
  identifier = `${role}${nextSerial()}@lepta.test`,
): Promise<Actor> {
  const user = { ...newUser(newId(), identifier, ++platform.now), role };
  await platform.store.guarded(async (work) => {
    await assignIdentifier(work, identifier, user.id);
    work.create('users', user);
  });
  return { id: user.id, identifier };
}

/** A valid identity check, of someone new unless the options say who. */
export function kycAnswers(role: Role, options: ClientOptions = {}): InputOf<'submitKyc'> {
  const borrows = role === 'borrower';
  return {
    fullName: options.fullName ?? 'Примерова Анна Сергеевна',
    birthDate: '1988-04-12',
    passport: fictionalPassport(),
    inn: options.inn ?? personInn(),
    phone: fictionalPhone(),
    email: null,
    consentsToPersonalData: true,
    acceptsRulesAndRisks: true,
    consentsToShowName: true,
    company:
      borrows || options.company
        ? { name: 'ООО «Тёплый хлеб»', inn: companyInn(), ogrn: ogrn(), ...options.company }
        : null,
    requestedAmount: borrows ? (options.amount ?? LOAN_LIMITS.amount.min) : null,
  };
}

/** A client whose identity check waits for a decision. */
export async function addApplicant(
  platform: Platform,
  role: Role,
  options: ClientOptions = {},
): Promise<Client> {
  const actor = await register(platform, role, options.identifier);
  const answers = kycAnswers(role, options);
  await platform.call(actor, 'submitKyc', answers);
  return { ...actor, name: answers.company?.name ?? answers.fullName, inn: (answers.company ?? answers).inn };
}

export async function addInvestor(
  platform: Platform,
  staff: Actor,
  options: ClientOptions & { qualified?: boolean } = {},
): Promise<Investor> {
  const client = await addApplicant(platform, 'investor', options);
  await platform.call(staff, 'approveKyc', { userId: client.id });
  if (options.qualified && !options.company) {
    await platform.call(client, 'applyForQualification', { ground: 'assets', details: 'Вклады и облигации' });
    await platform.call(staff, 'approveQualification', { userId: client.id });
  }
  const { reference } = await platform.store.need('users', client.id);
  assert(reference);
  return { ...client, reference };
}

export async function addBorrower(
  platform: Platform,
  staff: Actor,
  options: ClientOptions = {},
): Promise<Client> {
  const client = await addApplicant(platform, 'borrower', options);
  await platform.call(staff, 'approveKyc', { userId: client.id });
  return client;
}

/** The options that make a borrower a sole proprietor. */
export function asProprietor(options: ClientOptions = {}): ClientOptions {
  const { fullName = 'Зимина Вера Олеговна', inn = personInn() } = options;
  const company = { name: proprietorName(fullName), inn, ogrn: ogrnip(), ...options.company };
  return { ...options, fullName, inn, company };
}

export const addProprietor = (platform: Platform, staff: Actor, options?: ClientOptions): Promise<Client> =>
  addBorrower(platform, staff, asProprietor(options));

/** A client's own change of sign-in, with both of its codes. */
export async function changeOwnSignIn(platform: Platform, client: Actor, identifier: string): Promise<Actor> {
  await platform.confirm(client, 'allowNewIdentifier', { identifier });
  const moved = { ...client, identifier };
  await platform.confirm(moved, 'confirmNewIdentifier', { identifier });
  return moved;
}

interface OperatorOptions extends Partial<InputOf<'saveOperator'>> {
  bank?: BankDetails;
  tariff?: Partial<Tariff>;
  /** Who seconds the bank details. Without one, a treasurer is enrolled for it. */
  approver?: Actor;
}

export async function setUpOperator(
  platform: Platform,
  admin: Actor,
  { bank = bankDetails('company', 1), tariff, approver, ...details }: OperatorOptions = {},
): Promise<Operator & { bank: BankDetails }> {
  await platform.call(admin, 'saveOperator', {
    legalName: 'ООО «Лепта Демо»',
    inn: companyInn(1),
    kpp: '770001001',
    ogrn: ogrn(1),
    registerEntry: null,
    supportEmail: 'support@lepta.test',
    ...details,
  });
  if (tariff)
    await platform.call(admin, 'saveTariff', { originationFeePercent: 0, sellerFeePercent: 0, ...tariff });
  const proposal = await platform.call(admin, 'proposeBankDetails', bank);
  await platform.call(approver ?? (await addStaff(platform, ['treasury'])), 'approveProposal', proposal);
  return { ...(await platform.store.need('settings', 'operator')), bank };
}
