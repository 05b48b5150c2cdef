import { commandNames, commands, STAFF_ROLES, type CommandName } from '@lepta/domain';
import { expect } from 'vitest';
import { addBorrower, addInvestor, addStaff } from '../../dev/driver/people';
import { credentialsOf, type Actor, type Platform } from '../../dev/driver/platform';
import { refusalOf, test } from '../support/platform';

/** Written out apart from the command map, so that a change of rights has to be made twice. */
const ALLOWED: Record<string, CommandName[]> = {
  'signedOut newcomer investor borrower revoked admin compliance credit treasury': [
    'requestCode',
    'verifyCode',
    'ping',
  ],
  'newcomer investor borrower': [
    'resolveRequest',
    'chooseRole',
    'submitKyc',
    'allowNewIdentifier',
    'confirmNewIdentifier',
    'signOutEverywhere',
    'reviewClosing',
    'closeAccount',
    'acceptLegalText',
    'renderPaper',
  ],
  investor: [
    'applyForQualification',
    'declareTaxResidency',
    'invest',
    'cancelReservation',
    'planBasket',
    'buyBasket',
    'declareOtherInvestments',
    'placeAutoInvest',
    'listProspects',
    'blockBorrower',
    'unblockBorrower',
    'readHistory',
    'listOffer',
    'buyOffer',
    'repriceOffers',
    'planCashOut',
    'startCashOut',
    'stopCashOut',
    'withdrawOffer',
    'withdrawOffers',
    'saveBankAccount',
    'withdraw',
    'placeStandingWithdrawal',
    'stopStandingWithdrawal',
    'listExpectedReceipts',
  ],
  borrower: [
    'applyForLoan',
    'withdrawApplication',
    'addBorrowerStatement',
    'removeBorrowerStatement',
    'answerQuestion',
    'acceptTerms',
    'changePayoutAccount',
    'requestPrepayment',
    'withdrawPrepayment',
    'askRestructuring',
    'acceptRestructuring',
    'withdrawRestructuring',
  ],
  admin: ['addStaff', 'setStaffRoles', 'saveOperator', 'saveTariff', 'saveCalendarYear'],
  'admin compliance': [
    'approveKyc',
    'rejectKyc',
    'approveQualification',
    'rejectQualification',
    'setTaxResidency',
    'freezeClient',
    'unfreezeClient',
    'changeIdentifier',
  ],
  'admin credit': [
    'askBorrower',
    'saveMemo',
    'borrowerRecords',
    'offerTerms',
    'rejectApplication',
    'publishLoan',
    'stopFundraising',
    'postDefault',
    'addCollectionNote',
    'endCollection',
    'logCall',
    'addPrivateNote',
    'takeCase',
    'releaseCase',
    'printDemand',
    'exportLenders',
    'proposeRestructuring',
    'declineRestructuring',
    'waiveLateCharge',
  ],
  'admin compliance credit treasury': ['approveProposal', 'checkProposal', 'declineProposal'],
  'admin compliance treasury': ['readContracts'],
  'admin credit treasury': ['retrySetAside', 'orderLoanPayout', 'cancelFundedLoan'],
  'admin treasury': [
    'proposeBankDetails',
    'returnExcess',
    'recordPayment',
    'previewPayment',
    'checkPayouts',
    'assignPayment',
    'returnPayment',
    'reversePayment',
    'settlePayout',
    'failPayout',
    'payClosedWallet',
    'createBatch',
    'exportBatch',
    'uploadStatement',
    'confirmStatement',
    'discardStatement',
    'reconcile',
    'proposeTaxDates',
    'proposeTreasury',
    'payTax',
    'exportTaxRegister',
    'periodReport',
    'proposeFeeAccount',
    'payOutFees',
    'loadDirectory',
    'rebuildSummary',
    'auditAgain',
  ],
};

async function everyKindOfCaller(platform: Platform) {
  const callers: Record<string, Actor | null> = {
    signedOut: null,
    newcomer: await platform.signIn('new@example.com'),
  };
  const admin = await addStaff(platform);
  callers.investor = await addInvestor(platform, admin);
  callers.borrower = await addBorrower(platform, admin);
  callers.revoked = await addStaff(platform);
  await platform.call(admin, 'setStaffRoles', { staffId: callers.revoked.id, roles: [] });
  for (const role of STAFF_ROLES) callers[role] = await addStaff(platform, [role]);
  return callers;
}

test('every callable admits these callers and no others', async ({ platform }) => {
  const callers = Object.entries(await everyKindOfCaller(platform));
  const admitted: Record<string, string> = {};
  for (const name of commandNames) {
    const refusals = await Promise.all(
      callers.map(([, actor]) => refusalOf(platform.backend.call(name, credentialsOf(actor), 'nonsense'))),
    );
    for (const refusal of refusals)
      expect(['invalid-input', 'forbidden', 'signed-out']).toContain(refusal?.reason);
    admitted[name] = callers
      .flatMap(([kind], index) => (refusals[index].reason === 'invalid-input' ? kind : []))
      .join(' ');
  }
  expect(admitted).toEqual(
    Object.fromEntries(Object.entries(ALLOWED).flatMap(([who, names]) => names.map((name) => [name, who]))),
  );
});

test('malformed or oversized fields are refused after one read at most', async ({ platform, metered }) => {
  const callers = await everyKindOfCaller(platform);
  for (const [who, names] of Object.entries(ALLOWED)) {
    for (const name of names) {
      const fields = Object.keys(commands[name].input.shape ?? { bik: null });
      if (fields.length === 0) continue;
      for (const junk of ['/'.repeat(100_000), -0.5, Array(10_000).fill({})]) {
        const data = { requestId: 'one', ...Object.fromEntries(fields.map((field) => [field, junk])) };
        const usage = await metered.measure(async () => {
          const refusal = await refusalOf(
            platform.backend.call(name, credentialsOf(callers[who.split(' ')[0]]), data),
          );
          expect(refusal?.reason, name).toBe('invalid-input');
        });
        expect(usage.reads + usage.writes, name).toBeLessThanOrEqual(1);
      }
    }
  }
});
