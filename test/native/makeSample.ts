// Makes the documents that the screens are rendered with. The real handlers write them, so they cannot go stale.
import { mkdir, writeFile } from 'node:fs/promises';
import { rubles } from '@lepta/domain';
import { openDatabase } from '../../dev/driver/emulator';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { applyForLoan, offerTerms, publishLoan } from '../../dev/driver/loans';
import { listPosition } from '../../dev/driver/market';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff, register, setUpOperator } from '../../dev/driver/people';
import { Platform } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { arrangeFundedLoan, arrangeIssuedLoan, positionIdOf } from '../support/servicing';

const database = openDatabase();
const platform = new Platform({ connection: database.connection }, Date.parse('2027-03-01T12:00:00+03:00'));

const staff = await addStaff(platform);
await setUpOperator(platform, staff);
const investor = await addInvestor(platform, staff);
const seller = await addInvestor(platform, staff);
const borrower = await addBorrower(platform, staff, { company: { name: 'ООО «Пример»' } });

const stakes = [investor, seller].map((holder) => [holder, rubles(5000)] as const);
const issued = await arrangeIssuedLoan(platform, staff, stakes, { borrower });
await platform.passDays(31);
await payDue(platform, staff, issued.id);
for (const holder of [investor, seller])
  await listPosition(platform, holder, positionIdOf(issued, holder), 98);

const funded = await arrangeFundedLoan(platform, staff, [rubles(1000)], { borrower });
const open = await publishLoan(platform, staff, borrower, { termMonths: 5 });
await deposit(platform, staff, investor, rubles(20_000));
await saveAccount(platform, investor);
await platform.confirm(investor, 'placeStandingWithdrawal', { sends: 'income', every: 'month' });
const leg = { loanId: open.id, offer: null, principal: rubles(1000), cost: rubles(1000) };
const { basketId } = await platform.confirm(investor, 'buyBasket', { legs: [leg] });
await platform.backend.finishJobs();
await switchOnAutoInvest(platform, investor);
const offered = await applyForLoan(platform, borrower);
await offerTerms(platform, staff, offered);
const leaver = await addInvestor(platform, staff);
await arrangeIssuedLoan(platform, staff, [[leaver, rubles(5000)]]);
await deposit(platform, staff, leaver, rubles(2000));
await saveAccount(platform, leaver);
await platform.sweep();
const { cashOutId } = await platform.confirm(leaver, 'startCashOut', {
  amount: rubles(8000),
  floorPercent: 95,
});
await platform.backend.finishJobs();

const users = {
  investor: investor.id,
  leaver: leaver.id,
  borrower: borrower.id,
  unchecked: (await register(platform, 'borrower')).id,
  newcomer: (await platform.signIn('newcomer@lepta.test')).id,
};
const ids = {
  issued: issued.id,
  funded: funded.id,
  open: open.id,
  offered,
  basket: basketId,
  cashOut: cashOutId,
  position: positionIdOf(issued, investor),
};
const documents: Record<string, unknown[]> = {};
for (const collection of await database.connection.firestore.listCollections())
  documents[collection.id] = (await collection.get()).docs.map((each) => each.data());

await mkdir('.cache', { recursive: true });
await writeFile('.cache/native-sample.json', JSON.stringify({ now: platform.now, users, ids, documents }));
await database.clear();
await database.close();
