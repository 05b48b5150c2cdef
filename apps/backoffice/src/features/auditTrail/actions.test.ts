import { commandNames, commands } from '@lepta/domain';
import { expect, test } from 'vitest';
import { ACTIONS } from './actions';

test('every command that the audit trail records has a name', () => {
  const recorded = commandNames.filter((name) => {
    const { access } = commands[name];
    return access === 'staff' || Array.isArray(access);
  });
  expect(Object.keys(ACTIONS).sort()).toEqual(recorded.sort());
});
