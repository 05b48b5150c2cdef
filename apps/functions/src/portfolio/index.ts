import type { Subject } from '../core/subject';
import { auditPositions } from './audit';

export const portfolio = (): Subject<object> => ({ handlers: {}, jobs: {}, audits: [auditPositions] });
