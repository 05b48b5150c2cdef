import { rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { companyInn, personInn } from '../../dev/driver/fictional';
import {
  addApplicant,
  addBorrower,
  addInvestor,
  addStaff,
  kycAnswers,
  register,
} from '../../dev/driver/people';
import { outcomesOf, refusalOf, test, times } from '../support/platform';

test('a role is chosen once, even when both are asked for at once', async ({ platform }) => {
  const client = await platform.signIn('anna@example.com');
  const choose = (role: 'investor' | 'borrower') => platform.call(client, 'chooseRole', { role });

  expect(await outcomesOf([choose('investor'), choose('borrower')])).toEqual({
    done: 1,
    'role-already-chosen': 1,
  });
  const { role } = await platform.store.need('users', client.id);
  expect(await refusalOf(choose(role!))).toBeNull();
});

describe('sending the identity check', () => {
  test('stores clean values, the passport apart, and the three consents', async ({ platform }) => {
    const { store } = platform;
    const client = await register(platform, 'investor', '+79000001234');
    await platform.call(client, 'submitKyc', {
      ...kycAnswers('investor'),
      fullName: ' Соколова\n Анна ',
      birthDate: '12.04.1988',
      passport: '45 00 № 000123',
      phone: '8 900 000-99-99',
      email: 'Anna@Example.com',
    });

    expect(await store.get('users', client.id)).toMatchObject({
      kycStatus: 'pending',
      displayName: 'Соколова Анна',
      phone: '+79000001234',
      email: 'anna@example.com',
    });
    expect(await store.get('profiles', client.id)).toMatchObject({ birthDate: '1988-04-12' });
    expect(JSON.stringify(await store.get('profiles', client.id))).not.toContain('4500000123');
    expect(await store.get('passports', client.id)).toMatchObject({ passport: '4500000123' });
    const consents = await store.list(store.collection('consents'));
    expect(consents.map(({ text }) => text).sort()).toEqual(['personalData', 'risks', 'rules']);
    expect(await store.get('wallets', client.id)).toBeNull();
  });

  test.for([
    ['birthDate', '2009-03-02', 'under-age'],
    ['consentsToPersonalData', false, 'consent'],
    ['acceptsRulesAndRisks', false, 'consent'],
    ['company', null, 'required'],
    ['requestedAmount', null, 'required'],
  ] as const)('is refused for its %s', async ([field, value, problem], { platform }) => {
    const client = await register(platform, 'borrower');
    const sent = platform.call(client, 'submitKyc', { ...kycAnswers('borrower'), [field]: value });

    expect(await refusalOf(sent)).toEqual({ reason: 'invalid-input', field, problem });
    expect(await platform.store.get('passports', client.id)).toBeNull();
  });

  test('can be repeated only after a rejection', async ({ platform }) => {
    const staff = await addStaff(platform, ['compliance']);
    const client = await addApplicant(platform, 'investor', { company: {} });
    const userId = client.id;
    const resend = () => refusalOf(platform.call(client, 'submitKyc', kycAnswers('investor')));
    expect(await resend()).toEqual({ reason: 'identity-already-sent' });

    await platform.call(staff, 'rejectKyc', { userId, cause: 'Нет в ЕГРЮЛ' });
    expect(await platform.store.get('users', userId)).toMatchObject({ kycRejectReason: 'Нет в ЕГРЮЛ' });
    expect(await resend()).toBeNull();
    expect(await platform.store.get('users', userId)).toMatchObject({
      kind: 'person',
      kycRejectReason: null,
    });
    expect(await platform.store.get('companies', userId)).toBeNull();

    await platform.call(staff, 'approveKyc', { userId });
    expect(await resend()).toEqual({ reason: 'identity-already-sent' });
    expect(await refusalOf(platform.call(staff, 'rejectKyc', { userId, cause: 'Поздно' }))).toEqual({
      reason: 'already-decided',
    });
  });
});

describe('approval', () => {
  test('opens a wallet for an investor, qualifies a company, and leaves a borrower a draft', async ({
    platform,
  }) => {
    const { store } = platform;
    const staff = await addStaff(platform, ['compliance']);
    const person = await addInvestor(platform, staff);
    const company = await addInvestor(platform, staff, { company: {} });
    const borrower = await addBorrower(platform, staff, { amount: rubles(750_000) });

    expect(await store.get('wallets', person.id)).toMatchObject({ available: 0, reserved: 0 });
    expect(await store.get('references', person.reference)).toMatchObject({ targetId: person.id });
    expect(await store.get('users', person.id)).toMatchObject({ investorType: 'unqualified' });
    expect(await store.get('users', company.id)).toMatchObject({ investorType: 'qualified' });
    expect(await store.get('wallets', borrower.id)).toBeNull();
    expect(await store.list(store.collection('loans'))).toMatchObject([
      { status: 'draft', amount: rubles(750_000) },
    ]);
  });

  test('goes to one account for an INN, however many are approved at once', async ({ platform }) => {
    const staff = await addStaff(platform, ['compliance']);
    const inn = personInn();
    const twins = await Promise.all(times(3, () => addApplicant(platform, 'investor', { inn })));

    const outcomes = await outcomesOf(
      twins.map(({ id }) => platform.call(staff, 'approveKyc', { userId: id })),
    );
    expect(outcomes).toEqual({ done: 1, 'inn-taken': 2 });
    expect(await platform.store.count(platform.store.collection('wallets'))).toBe(1);
  });

  test('lets one company hold each role once', async ({ platform }) => {
    const staff = await addStaff(platform, ['compliance']);
    const company = { inn: companyInn() };
    await addBorrower(platform, staff, { company });

    expect(await refusalOf(addInvestor(platform, staff, { company }))).toBeNull();
    expect(await refusalOf(addBorrower(platform, staff, { company }))).toMatchObject({ reason: 'inn-taken' });
  });
});

test('qualified status is applied for, rejected, applied for again and granted', async ({ platform }) => {
  const staff = await addStaff(platform, ['compliance']);
  const client = await addApplicant(platform, 'investor');
  const userId = client.id;
  const apply = async () =>
    (await refusalOf(platform.call(client, 'applyForQualification', { ground: 'work', details: 'Брокер' })))
      ?.reason;
  expect(await apply()).toBe('identity-not-approved');

  await platform.call(staff, 'approveKyc', { userId });
  expect([await apply(), await apply()]).toEqual([undefined, 'qualification-pending']);
  await platform.call(staff, 'rejectQualification', { userId, cause: 'Мало стажа' });
  expect(await platform.store.get('users', userId)).toMatchObject({ investorType: 'unqualified' });

  await apply();
  await platform.call(staff, 'approveQualification', { userId });
  expect(await platform.store.get('users', userId)).toMatchObject({ investorType: 'qualified' });
  expect(await apply()).toBe('already-qualified');
});
