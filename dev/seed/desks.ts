import assert from 'node:assert';
import { rubles } from '@lepta/domain';
import { emailOf } from '../demoLogins';
import { bankDetails, companyInn } from '../driver/fictional';
import { saveAccount } from '../driver/money';
import { addApplicant, addInvestor, register } from '../driver/people';
import { paidIn } from '../driver/statements';
import { applications } from './applications';
import { fullNameOf, pause, type Cast } from './cast';
import { richest } from './crowd';
import { catchUpWithBank } from './statements';
import { askForFreeMoney } from './wallets';

async function identityChecks({ platform, compliance, crowd }: Cast): Promise<void> {
  await platform.signIn(emailOf('newcomer'));
  await register(platform, 'investor', emailOf('fresh'));
  await register(platform, 'borrower', emailOf('founder'));
  await addInvestor(platform, compliance, { identifier: emailOf('empty'), fullName: fullNameOf(101) });
  await addApplicant(platform, 'investor', { identifier: emailOf('pending'), fullName: fullNameOf(102) });
  await addApplicant(platform, 'investor', {
    fullName: fullNameOf(103),
    company: { name: 'ООО «Семейный капитал»' },
  });
  await addApplicant(platform, 'borrower', {
    fullName: fullNameOf(104),
    company: { name: 'ООО «Первый снег»' },
    amount: rubles(1_200_000),
  });

  const { id } = await addApplicant(platform, 'investor', {
    identifier: emailOf('rejected'),
    fullName: fullNameOf(105),
  });
  await platform.call(compliance, 'rejectKyc', {
    userId: id,
    cause: 'ИНН не совпадает с паспортными данными. Проверьте оба номера.',
  });
  for (const member of crowd.slice(0, 2))
    await platform.call(member, 'applyForQualification', {
      ground: 'assets',
      details: 'Вклады и облигации; выписки отправлены в поддержку',
    });
}

async function collections({ platform, credit }: Cast): Promise<void> {
  const { store, today } = platform;
  const notes = {
    overdue:
      'Связались с директором: задержал оплату крупный заказчик. Долг обещают погасить в течение месяца.',
    default: 'Иск к заёмщику и поручителю принят арбитражным судом. Ждём заседания.',
  };
  for (const [status, text] of Object.entries(notes))
    for (const { id } of await store.list(store.collection('loans').where('status', '==', status)))
      await platform.call(credit, 'addCollectionNote', { loanId: id, date: today, text });
}

async function payouts(cast: Cast): Promise<void> {
  const { platform, admin } = cast;
  const payoutIds: string[] = [];
  for (const member of await richest(cast, 5)) {
    await saveAccount(platform, member);
    payoutIds.push(await askForFreeMoney(cast, member));
  }
  await platform.call(admin, 'createBatch', { payoutIds: payoutIds.slice(0, 2) });
}

async function payments(cast: Cast): Promise<void> {
  const { platform, admin, treasurer, crowd } = cast;
  const [wealthy, careful, forgetful] = crowd;
  assert(wealthy && careful && forgetful);
  await catchUpWithBank(cast, [
    paidIn(careful, rubles(25_000), `${careful.reference} Пополнение счёта инвестора`),
    paidIn(forgetful, rubles(40_000), 'Перевод собственных средств'),
    paidIn({ name: 'ООО «Соседний офис»', inn: companyInn() }, rubles(18_400), 'Оплата по счёту № 52'),
  ]);
  await platform.call(treasurer, 'reconcile', {});
  await platform.call(admin, 'recordPayment', {
    to: 'investor',
    targetId: wealthy.id,
    amount: rubles(1_500_000),
    date: platform.today,
    number: '418',
    payerAccount: bankDetails().account,
  });
}

/** Leaves something waiting at each desk of the back-office. It takes under an hour. */
export async function fillDesks(cast: Cast): Promise<void> {
  for (const desk of [identityChecks, applications, collections, payouts, payments]) {
    await desk(cast);
    pause(cast, 7);
  }
}
