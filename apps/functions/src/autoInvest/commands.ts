import { formatRubles, MAX_PROSPECTS, reservationId } from '@lepta/domain';
import type { Handler } from '../commands/handlers';
import { loadOwners, prospectOf } from '../investing/prospects';
import { openLoans } from './openLoans';
import { autoInvestFor } from './triggers';

export const placeAutoInvest: Handler<'placeAutoInvest'> = {
  decide: async (work, { enabled, ...strategy }, { id }) => ({
    quote: strategy,
    purpose: {
      ru: `настройка автоинвестирования, до ${formatRubles(strategy.amountPerLoan, 'ru')} в один заём`,
      en: `auto-invest settings, up to ${formatRubles(strategy.amountPerLoan, 'en')} a loan`,
    },
    async apply() {
      work.set('autoInvestSettings', { id, userId: id, enabled, ...strategy });
      await autoInvestFor(work, [id]);
      return null;
    },
  }),
};

export const listProspects: Handler<'listProspects'> = async (context, _input, caller) => {
  const work = context.store.scratch();
  const loans = await work.list(openLoans(context).limit(MAX_PROSPECTS));
  const loanIds = loans.map(({ id }) => id);
  await Promise.all([
    loadOwners(work, loanIds),
    work.load(loanIds.map((loanId) => ['reservations', reservationId(loanId, caller.id)])),
  ]);
  return Promise.all(loans.map((loan) => prospectOf(work, loan, caller.id)));
};
