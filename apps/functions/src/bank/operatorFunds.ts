import { formatRubles } from '@lepta/domain';
import { operatorFunds } from '../core/ledger/balances';
import { alertAdmins } from '../core/messaging/alerts';
import type { Sweep } from '../core/sweeps';

const MARK = 'operatorFunds';

/** Tells the admins each time that the operator's funds go below zero, and at most once a day. */
export const watchOperatorFunds: Sweep = {
  schedule: 'everyQuarterHour',
  run: ({ store }) =>
    store.guarded(async (work) => {
      const short = -(await operatorFunds(work));
      const wasShort = (await work.get('sweepMarks', MARK)) !== null;
      if (short <= 0 && wasShort) work.delete('sweepMarks', MARK);
      if (short <= 0 || wasShort) return;

      work.create('sweepMarks', { id: MARK, round: work.today });
      await alertAdmins(work, `${MARK} ${work.today}`, {
        subject: { ru: 'не хватает денег клиентов', en: 'Clients’ money is short' },
        text: {
          ru: `Средства оператора ниже нуля: на счёте не хватает ${formatRubles(short, 'ru')} денег клиентов. Переведите эту сумму на счёт платформы и зачислите её оператору.`,
          en: `The operator’s funds are below zero, so clients’ money is ${formatRubles(short, 'en')} short. Pay that into the platform’s account, and credit it to the operator.`,
        },
      });
    }),
};
