import assert from 'node:assert';
import { addDays, percentOf, rubles, type Day, type Percent } from '@lepta/domain';
import { emailOf } from '../demoLogins';
import { Dice } from '../driver/dice';
import { acceptTerms, applyForLoan, offerTerms } from '../driver/loans';
import { addBorrower, asProprietor, type Client } from '../driver/people';
import { issueLoan } from '../driver/servicing';
import type { Business, Issued, Open, Published } from './businesses';
import { fullNameOf, loanIdOf, pause, type Cast, type Episode } from './cast';
import { handPickers, topUpFor } from './crowd';
import { declaredBy, sendStatement } from './dossiers';
import { LARGEST_TICKET, lend } from './wallets';
import { officeTime, workingDayBy, workingDaysBefore } from './workingDays';

/** Registers a business, unless it has borrowed before. */
export async function borrowerOf(
  { platform, compliance, borrowers }: Cast,
  { name, of = name, proprietor, login, loan }: Business,
): Promise<Client> {
  const person = {
    identifier: login && emailOf(login),
    fullName: fullNameOf(new Dice(of).between(0, 109)),
    amount: loan.amount,
  };
  const options = proprietor ? asProprietor(person) : { ...person, company: { name: `ООО «${of}»` } };
  return (borrowers[of] ??= await addBorrower(platform, compliance, options));
}

/** Gives the loan's id. */
export async function apply(cast: Cast, business: Business): Promise<string> {
  const { loan, asked = loan.amount } = business;
  const borrower = await borrowerOf(cast, business);
  await sendStatement(cast, borrower, business);
  const request = { ...loan, amount: asked, declared: declaredBy(business) };
  const loanId = await applyForLoan(cast.platform, borrower, request);
  cast.loanIds[business.name] = loanId;
  return loanId;
}

async function agreeTerms(cast: Cast, business: Business): Promise<void> {
  const loanId = loanIdOf(cast, business.name);
  await offerTerms(cast.platform, cast.credit, loanId, business.loan);
  pause(cast, 20);
  await acceptTerms(cast.platform, await borrowerOf(cast, business), loanId);
}

/** People invest before the jobs are run, as auto-invest could leave them no room. */
async function publish(cast: Cast, business: Published, lastDay: Day): Promise<void> {
  const { platform, credit } = cast;
  const loanId = loanIdOf(cast, business.name);
  await platform.backend.finishJobs();
  await platform.call(credit, 'publishLoan', { loanId, lastDay });

  for (const login of ['investor', 'trader'] as const)
    if (business.tickets[login] > 0) await lend(cast, cast[login], loanId, business.tickets[login]);
  const dice = new Dice(business.loan.purpose);
  const member = dice.pick(await handPickers(cast, loanId));
  if (member) await lend(cast, member, loanId, rubles(100 * dice.between(10, 45)));
  await platform.backend.finishJobs();
}

/** Those who pick loans by hand bring one up to this share of its amount. */
async function raiseByHand(cast: Cast, { name, loan }: Business, share: Percent): Promise<void> {
  const loanId = loanIdOf(cast, name);
  const { raised } = await cast.platform.store.need('loans', loanId);
  let left = percentOf(loan.amount, share) - raised;
  if (left === 0) return;
  for (const member of await handPickers(cast, loanId)) {
    const amount = Math.min(left, LARGEST_TICKET);
    await lend(cast, member, loanId, amount);
    left -= amount;
    if (left === 0) return;
  }
  assert.fail(`The crowd cannot bring the loan of ${name} to ${share}%`);
}

function untilPublished(business: Published, publishedOn: Day, lastDay: Day, dice: Dice): Episode[] {
  const agreedOn = workingDaysBefore(publishedOn, 1);
  const appliedOn = workingDaysBefore(agreedOn, dice.between(1, 4));
  return [
    { at: officeTime(appliedOn, dice), play: (cast) => apply(cast, business) },
    { at: officeTime(agreedOn, dice), play: (cast) => agreeTerms(cast, business) },
    { at: officeTime(publishedOn, dice), play: (cast) => publish(cast, business, lastDay) },
  ];
}

export const issueDay = ({ daysAgo }: Issued, today: Day): Day => workingDayBy(addDays(today, -daysAgo));

/** A past loan, from its application to the day that its borrower got the money. */
export function untilIssued(business: Issued, today: Day): Episode[] {
  const dice = new Dice(business.loan.purpose);
  const issuedOn = issueDay(business, today);
  const fundedOn = workingDaysBefore(issuedOn, dice.between(1, 2));
  return [
    ...untilPublished(business, workingDaysBefore(fundedOn, dice.between(1, 3)), issuedOn, dice),
    {
      at: officeTime(fundedOn, dice),
      async play(cast) {
        await topUpFor(cast, loanIdOf(cast, business.name));
        await raiseByHand(cast, business, 100);
      },
    },
    {
      at: officeTime(issuedOn, dice),
      play: (cast) => issueLoan(cast.platform, cast.treasurer, loanIdOf(cast, business.name)),
    },
  ];
}

/** A loan that is not issued yet. */
export function whileOpen(business: Open, today: Day): Episode[] {
  const { name, loan, workingDaysAgo, daysLeft, raised } = business;
  const dice = new Dice(loan.purpose);
  const publishedOn = workingDaysBefore(today, workingDaysAgo);
  const episodes = untilPublished(business, publishedOn, addDays(today, daysLeft), dice);
  if (raised)
    episodes.push(
      {
        at: officeTime(workingDaysBefore(today, workingDaysAgo - 1), dice),
        play: (cast) => topUpFor(cast, loanIdOf(cast, name)),
      },
      // Yesterday even if it was a holiday, or a funded loan could be cancelled as never issued.
      { at: officeTime(addDays(today, -1), dice), play: (cast) => raiseByHand(cast, business, raised) },
    );
  return episodes;
}
