import { Refused } from '@lepta/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { Contention } from '../store/store';
import { isRecordFault } from './faults';

const status = (code: GrpcStatus) => Object.assign(new Error(GrpcStatus[code]), { code });
const contention = (code: GrpcStatus) => new Contention(GrpcStatus[code], { cause: status(code) });

test.each([
  [new TypeError('null is not iterable'), true],
  [new Refused({ reason: 'not-found' }), true],
  [status(GrpcStatus.INVALID_ARGUMENT), true],
  [contention(GrpcStatus.NOT_FOUND), true],
  [contention(GrpcStatus.ABORTED), false],
  [contention(GrpcStatus.FAILED_PRECONDITION), false],
  [status(GrpcStatus.UNAVAILABLE), false],
  [status(GrpcStatus.RESOURCE_EXHAUSTED), false],
  [new Refused({ reason: 'upgrading' }), false],
  [new Error('socket hang up'), false],
])('%s is a record’s fault: %s', (error, expected) => {
  expect(isRecordFault(error)).toBe(expected);
});
