import { commandNames, commands, isForStaff } from '@lepta/domain';
import { expect, test } from 'vitest';
import { ACTIONS, RETIRED } from './actions';

test('every command that the audit trail records has a name', () => {
  // A preview only reads, and leaves no entry.
  const recorded = commandNames.filter(
    (name) => isForStaff(commands[name].access) && name !== 'previewPayment',
  );
  expect(Object.keys(ACTIONS).sort()).toEqual([...recorded, ...Object.keys(RETIRED)].sort());
});
