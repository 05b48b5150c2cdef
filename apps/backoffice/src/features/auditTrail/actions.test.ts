import { commandNames, commands, isForStaff } from '@lepta/domain';
import { expect, test } from 'vitest';
import { ACTIONS, RETIRED } from './actions';

test('every command that the audit trail records has a name', () => {
  // These only read, and leave no entry.
  const reading = ['previewPayment', 'checkProposal', 'checkPayouts', 'periodReport', 'borrowerRecords'];
  const recorded = commandNames.filter(
    (name) => isForStaff(commands[name].access) && !reading.includes(name),
  );
  expect(Object.keys(ACTIONS).sort()).toEqual([...recorded, ...Object.keys(RETIRED)].sort());
});
