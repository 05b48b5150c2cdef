import { recordAction } from '../../core/commands/auditTrail';
import type { Handler } from '../../core/commands/handlers';
import { periodUntilToday } from '../paper';
import { takePageTurn } from '../printing';
import { claimsPage } from './claims';
import { servicesPage } from './services';

/** A page names people in bulk, so each leaves an entry in the audit trail. */
export const readContracts: Handler<'readContracts'> = async (context, request, caller) => {
  const { store } = context;
  const { contractKind, fromDay } = request;
  const { to: toDay } = periodUntilToday(context, { from: fromDay, to: request.toDay });
  await takePageTurn(context, caller.id);
  const page = await (contractKind === 'service' ? servicesPage : claimsPage)(store, { ...request, toDay });
  const input = { contractKind, fromDay, toDay, contractCount: page.contracts.length };
  await store.guarded((work) =>
    recordAction(work, caller, { command: 'readContracts', input, result: null }),
  );
  return page;
};
