import { sum, totalOf, type Installment, type SchedulePlan, type StoredSchedule } from '@lepta/domain';
import { scheduleOf } from '../portfolio/schedules';
import type { Block, Desk, Fact } from './paper';

const CAUSES: Record<SchedulePlan['cause'], [ru: string, en: string]> = {
  issue: ['Выдача займа', 'Issue of the loan'],
  prepayment: ['Частичное досрочное погашение', 'Prepayment in part'],
  'short-payoff': ['Досрочное погашение не в полной сумме', 'A payoff that fell short'],
  restructuring: ['Реструктуризация', 'Restructuring'],
};

export function scheduleBlock({ say, money, date }: Desk, installments: Installment[]): Block {
  const amounts = (parts: Omit<Installment, 'dueDate'>): string[] =>
    [parts.principal, parts.interest, totalOf(parts)].map(money);
  const total = (part: 'principal' | 'interest'): number => sum(installments.map((each) => each[part]));
  const titles = [say('Основной долг', 'Principal'), say('Проценты', 'Interest'), say('Платёж', 'Payment')];
  return {
    heading: say('График платежей', 'Repayment schedule'),
    table: {
      columns: [
        { title: say('Дата', 'Date'), width: '*' },
        ...titles.map((title) => ({ title, width: 125, align: 'right' as const })),
      ],
      rows: [
        ...installments.map((each) => [date(each.dueDate), ...amounts(each)]),
        [say('Итого', 'Total'), ...amounts({ principal: total('principal'), interest: total('interest') })],
      ],
    },
  };
}

/** Which versions of a loan's schedule concern one contract. */
interface Versions {
  loanId: string;
  signed: number;
  /** How many were on record at the signing, and how many when the contract's owner last held the loan. */
  atSigning: number;
  atEnd: number;
  inForce: number;
}

/**
 * An annex for each rescheduling since the signing, numbered alike for every party. If a correction has since put
 * an earlier schedule back in force, that follows them. `shareOf` is told which of the two it is asked for.
 */
export async function annexBlocks(
  desk: Desk,
  { loanId, signed, atSigning, atEnd, inForce }: Versions,
  shareOf: (schedule: StoredSchedule, isAnnex: boolean) => Installment[],
): Promise<Block[]> {
  const { store, say, date } = desk;
  async function describe(heading: string, scheduleVersion: number, isAnnex: boolean): Promise<Block[]> {
    const schedule = await scheduleOf(store, { loanId, scheduleVersion });
    const facts: Fact[] = [
      [say('Основание', 'Cause'), say(...CAUSES[schedule.plan.cause])],
      [say('Дата', 'Date'), date(schedule.plan.from)],
    ];
    return [{ heading, facts }, scheduleBlock(desk, shareOf(schedule, isAnnex))];
  }

  const blocks: Block[] = [];
  let last = signed;
  for (let version = atSigning + 1; version <= atEnd; version++) {
    blocks.push(...(await describe(`${say('Приложение №', 'Annex')} ${version - 1}`, version, true)));
    last = version;
  }
  if (inForce !== last) {
    const heading = say(
      'После исправления платежей действует прежний график',
      'After a correction of payments, an earlier schedule is in force',
    );
    blocks.push(...(await describe(heading, inForce, false)));
  }
  return blocks;
}
