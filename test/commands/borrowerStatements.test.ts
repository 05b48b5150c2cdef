import {
  addDays,
  BORROWER_STATEMENT_LIMITS as LIMITS,
  firstDayAskedFor,
  rubles,
  wholeMonths,
} from '@lepta/domain';
import { expect } from 'vitest';
import { addOwnStatement, addStatement } from '../../dev/driver/businessStatement';
import { companyInn } from '../../dev/driver/fictional';
import { applyForLoan, offerTerms } from '../../dev/driver/loans';
import { addBorrower, addStaff } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { refusalOf, test } from '../support/platform';
import { passTo } from '../support/servicing';

async function arrange(platform: Platform, options = {}) {
  const { store, today } = platform;
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff, options);
  return {
    staff,
    borrower,
    add: (from = -400, to = 0) =>
      addOwnStatement(
        platform,
        borrower,
        { loanPayment: rubles(90_000) },
        { from: addDays(today, from), to: addDays(today, to) },
      ),
    remove: (fileId: string) => platform.call(borrower, 'removeBorrowerStatement', { fileId }),
    analysis: (loanId: string) => store.get('statementAnalyses', loanId),
    own: () => store.get('borrowerStatements', borrower.id),
    digests: () => store.count(store.collection('statementDigests')),
  };
}

for (const kind of ['company', 'proprietor'])
  test(`a ${kind}'s application follows the statements added before it and during its review`, async ({
    platform,
  }) => {
    const { borrower, add, remove, analysis, own, digests } = await arrange(platform, { kind });
    const recent = await add(-100);
    const loanId = await applyForLoan(platform, borrower);
    const before = await analysis(loanId);
    expect(wholeMonths(before).length).toBeLessThan(4);

    const year = await add();
    expect(wholeMonths(await analysis(loanId)).map(({ loanPayments }) => loanPayments)).toEqual(
      Array(12).fill(rubles(90_000)),
    );
    expect((await own()).files[1]).toMatchObject({
      from: firstDayAskedFor(platform.today),
      to: platform.today,
    });
    expect(Object.keys((await own()).months[0]).sort()).toEqual(['coverage', 'month']);

    await remove(year);
    expect(await analysis(loanId)).toEqual({ ...before, analysedAt: expect.any(Number) });
    await remove(recent);
    await remove(recent);
    expect([await analysis(loanId), await own(), await digests()]).toEqual([null, null, 0]);
  });

test('files that race each other and the application all count, and a repeat counts once', async ({
  platform,
}) => {
  const { borrower, add, analysis, digests } = await arrange(platform);
  const [loanId] = await Promise.all([
    applyForLoan(platform, borrower),
    add(-400, -150),
    add(-200),
    add(-200),
  ]);
  expect(wholeMonths(await analysis(loanId))).toHaveLength(12);
  expect([(await analysis(loanId)).files.length, await digests()]).toEqual([2, 2]);
});

test('a statement that terms were offered on stays in that application', async ({ platform }) => {
  const { staff, borrower, add, remove, analysis, own, digests } = await arrange(platform);
  const judged = await add();
  const loanId = await applyForLoan(platform, borrower);
  await offerTerms(platform, staff, loanId);
  await passTo(platform, addDays(platform.today, 1));
  expect(await refusalOf(remove(judged))).toEqual({ reason: 'statement-in-use' });
  await remove(await add(-50));

  await platform.call(borrower, 'withdrawApplication', { loanId });
  await remove(judged);
  await add(-60);
  await platform.call(borrower, 'closeAccount', {});
  expect([await own(), await digests()]).toEqual([null, 0]);
  expect((await analysis(loanId)).files).toMatchObject([{ id: judged }]);
});

test('a later application drops the statements that have grown too old', async ({ platform }) => {
  const { borrower, add, analysis, digests } = await arrange(platform);
  await add(-350, -300);
  const recent = await add(-100);
  await passTo(platform, addDays(platform.today, 120));
  const { files, months } = await analysis(await applyForLoan(platform, borrower));
  expect([files.map(({ id }) => id), months.at(-1).coverage, await digests()]).toEqual([
    [recent],
    'missing',
    1,
  ]);
});

test("a borrower can neither add another's statement nor remove it", async ({ platform }) => {
  const { staff, add, own, digests } = await arrange(platform);
  const fileId = await add();
  const other = await addBorrower(platform, staff);
  const inn = companyInn();
  expect(await refusalOf(addOwnStatement(platform, other, { inn }))).toEqual({
    reason: 'statement-of-another-business',
    inn,
  });
  await platform.call(other, 'removeBorrowerStatement', { fileId });
  expect([(await own()).files.length, await digests()]).toEqual([1, 1]);
});

test('the size of a file, the number of files and payments, and the uploads of a day are limited', async ({
  platform,
}) => {
  const { borrower, add, own } = await arrange(platform);
  const send = async (bytes: Buffer) => (await refusalOf(addStatement(platform, borrower, bytes)))?.reason;
  expect(await send(Buffer.alloc(LIMITS.bytes + 1))).toBe('statement-file-too-large');

  await add();
  const [file] = (await own()).files;
  for (const files of [Array(LIMITS.files).fill(file), [{ ...file, payments: LIMITS.payments }]]) {
    await platform.store.guarded((work) => work.update('borrowerStatements', borrower.id, { files }));
    expect(await refusalOf(add(-50))).toEqual({ reason: 'too-many-statements' });
  }

  for (let sent = 3; sent < LIMITS.uploadsADay; sent++)
    expect(await send(Buffer.from('%PDF'))).toBe('not-a-statement');
  expect(await send(Buffer.from('%PDF'))).toBe('too-many-uploads');
});
