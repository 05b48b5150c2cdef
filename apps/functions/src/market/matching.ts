import { queueMatch } from '../autoInvest/triggers';
import type { Work } from '../core/store/work';

/** Drafts the job that shows new or repriced offers to automatic buyers. Call it once for all of a commit's offers. */
export function matchOffers(work: Work, offerIds: readonly string[]): void {
  if (offerIds.length > 0) queueMatch(work, { offerIds: [...offerIds] });
}
