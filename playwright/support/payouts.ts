import type { Page } from '@playwright/test';
import { colleagueFor } from '../../dev/driver/approvals';
import type { Platform } from '../../dev/driver/platform';
import { carryOut } from './actions';

/** Marks the open payout as settled outside a batch, and has a colleague approve that. */
export async function settleByHand(desk: Page, platform: Platform) {
  const { store } = platform;
  await carryOut(desk, 'Mark as settled', {}, 'Send for approval');
  const [proposal] = await store.list(store.collection('approvals').where('status', '==', 'pending'));
  const colleague = await colleagueFor(
    platform,
    await store.need('staff', proposal.proposedBy),
    'settlePayout',
  );
  await platform.call(colleague, 'approveProposal', { approvalId: proposal.id });
  await platform.backend.finishJobs();
}
