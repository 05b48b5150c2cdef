import { readFileSync } from 'node:fs';
import { journalOf, loansOfBorrower, schedulesOf, scheduleUnder } from '@lepta/client';
import { BUILT_IN_CALENDAR, isIssued, LOAN_STATUSES, moscowDay, stateOn } from '@lepta/domain';
import { hashKey } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { FORMAT_VERSION, upgradeCopy } from './upgradeCopy';

const { phones, now } = JSON.parse(readFileSync('test/formats/1/phone.json', 'utf8'));

function frozenCopy(user: string) {
  const [[key, text]] = Object.entries<string>(phones[user].asyncStorage);
  return { userId: key.replace('lepta.data.', ''), old: JSON.parse(text) };
}

const read = ({ clientState }, key: unknown[]) =>
  clientState.queries.find(({ queryHash }) => queryHash === hashKey(key))?.state.data;

test('each of a borrower’s saved loans replays to the figures that were saved', () => {
  const { userId, old } = frozenCopy('borrower');
  const copy = upgradeCopy(old);
  const issuedIn = (saved) => read(saved, ['list', loansOfBorrower(userId, LOAN_STATUSES)]).filter(isIssued);
  const replayed = issuedIn(copy).map((loan) => {
    const journal = read(copy, ['document', journalOf(loan.id)]);
    const schedules = read(copy, ['list', schedulesOf(loan)]);
    const state = stateOn({ loan, journal, schedules, calendar: BUILT_IN_CALENDAR }, moscowDay(now));
    return [state.status, state.principalOutstanding, state.waiting + state.excess];
  });
  expect(replayed.length).toBeGreaterThan(1);
  expect(replayed).toEqual(
    issuedIn(old).map((loan) => [loan.status, loan.principalOutstanding, loan.servicing.waiting]),
  );
});

test('each saved position and offer gets its schedule, and no read is lost', () => {
  const { old } = frozenCopy('investor');
  const copy = upgradeCopy(old);
  expect(copy.buster).toBe(FORMAT_VERSION);
  const isHistory = ({ queryKey }) => queryKey[1].collection === 'transactions';
  const histories = ({ clientState }) => clientState.queries.filter(isHistory).map(({ state }) => state.data);
  expect(histories(copy)).toEqual(histories(old));
  for (const { queryKey } of old.clientState.queries.filter((query) => !isHistory(query)))
    expect(read(copy, queryKey)).toBeDefined();

  const claims = copy.clientState.queries
    .filter(({ queryKey }) => ['positions', 'marketOffers'].includes(queryKey[1].collection))
    .flatMap(({ state: { data } }) => data.pages?.flat() ?? data);
  expect(claims.length).toBeGreaterThan(4);
  for (const claim of claims) {
    const left = read(copy, ['document', scheduleUnder(claim)]).installments.slice(claim.paidInstallments);
    expect([claim.monthsLeft, claim.nextDueDate]).toEqual([left.length, left[0].dueDate]);
    expect(claim.businessId).toBe(claim.loanId);
  }
});

test.each(['borrower', 'investor'])('documents that the server has migrated stay as they are: %s', (user) => {
  const copy = upgradeCopy(frozenCopy(user).old);
  expect(upgradeCopy({ ...copy, buster: '1' })).toEqual(copy);
});
