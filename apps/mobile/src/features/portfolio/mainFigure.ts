import { positionResult, type Kopecks, type Position } from '@lepta/domain';

/** What is still lent or, once a position has ended, all that it brought. */
export const mainFigureOf = (position: Position): { name: 'outstanding' | 'returned'; amount: Kopecks } =>
  position.status === 'repaid' || position.status === 'sold'
    ? { name: 'returned', amount: position.purchasePrice + positionResult(position).net }
    : { name: 'outstanding', amount: position.principalOutstanding };
