import {
  dottedDate,
  endsTaxYear,
  formatRubles,
  taxCover,
  taxDeadline,
  taxPeriodName,
  taxPeriodOf,
  taxUrgency,
  type Day,
  type TaxPeriod,
  type TaxSpan,
} from '@lepta/domain';
import { totalOfKind } from '../../core/ledger/balances';
import { alertAdmins } from '../../core/messaging/alerts';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import type { Sweep } from '../../core/sweeps';
import { readCalendar } from '../../portfolio/schedules';
import { openTaxPeriod } from '../../tax/closing';

const SUBJECTS = {
  near: { ru: 'подходит срок уплаты НДФЛ', en: 'Income tax is due soon' },
  missed: { ru: 'срок уплаты НДФЛ прошёл', en: 'Income tax is overdue' },
};

const TO_PAY = { ru: 'Уплатите его в разделе «Налоги».', en: 'Pay it at the Tax desk.' };
const TO_SETTLE = {
  ru: 'Выплата создана, но ещё не исполнена: отправьте её в банк и загрузите выписку.',
  en: 'Its payout has not settled yet: send it to the bank, and import the statement.',
};

function remind(work: Work, period: TaxPeriod, urgency: keyof typeof SUBJECTS): Promise<void> {
  const { id, payable, sent, paid } = period;
  const [name, deadline] = [taxPeriodName(period), dottedDate(period.deadline)];
  const next = sent < payable ? TO_PAY : TO_SETTLE;
  return alertAdmins(work, `tax ${urgency} ${id} ${payable}`, {
    alsoTo: 'treasury',
    subject: SUBJECTS[urgency],
    text: {
      ru: `НДФЛ за ${name}: ${formatRubles(payable - paid, 'ru')}, срок уплаты — ${deadline}. ${next.ru}`,
      en: `Income tax for ${name}: ${formatRubles(payable - paid, 'en')}, due by ${deadline}. ${next.en}`,
    },
  });
}

function askForAdvance(work: Work, span: TaxSpan, deadline: Day): Promise<void> {
  const [name, date] = [taxPeriodName(span), dottedDate(deadline)];
  return alertAdmins(work, `tax advance ${span.id}`, {
    alsoTo: 'treasury',
    subject: SUBJECTS.near,
    text: {
      ru: `НДФЛ за ${name} нужно уплатить не позднее ${date}, до закрытия периода. Внесите аванс в разделе «Налоги».`,
      en: `Income tax for ${name} is due by ${date}, before the period closes. Pay an advance at the Tax desk.`,
    },
  });
}

/** Credits set aside only the base rate, so an advance must also cover what higher rates will add. */
async function countTopUps(store: Store, span: TaxSpan): Promise<void> {
  let toTopUp = 0;
  // A damaged balance is no number.
  for await (const wallet of store.scan(store.collection('wallets'))) toTopUp += taxCover(wallet).held || 0;
  await store.guarded(async (work) => {
    if (toTopUp === 0 && !(await work.get('taxPeriods', span.id))) return;
    await openTaxPeriod(work, span);
    work.update('taxPeriods', span.id, { toTopUp });
  });
}

/** Tells treasury and the admins once as a deadline nears, and once when it has passed. */
export const watchTaxDeadlines: Sweep = {
  schedule: 'everyHour',
  hours: [10],
  async run({ store, today }) {
    const calendar = await readCalendar(store);
    const periods = await store.list(store.collection('taxPeriods'));
    for (const period of periods.filter(
      ({ status, payable, paid }) => status !== 'closing' && payable > paid,
    )) {
      const urgency = taxUrgency(period.deadline, today, calendar);
      if (urgency) await store.guarded((work) => remind(work, period, urgency));
    }

    const running = taxPeriodOf(today);
    if (!endsTaxYear(running)) return;
    const hasAdvance = periods.some(({ id, advance }) => id === running.id && advance);
    const deadline = taxDeadline(running, calendar);
    if (
      !hasAdvance &&
      taxUrgency(deadline, today, calendar) === 'near' &&
      (await totalOfKind(store, 'tax')) > 0
    )
      await store.guarded((work) => askForAdvance(work, running, deadline));
    await countTopUps(store, running);
  },
};
