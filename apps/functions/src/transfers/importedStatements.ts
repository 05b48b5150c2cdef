import type { StatementImport } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../core/store/store';

export const importedNewestFirst = (store: Store, account: string): Query<StatementImport> =>
  store
    .collection('statementImports')
    .where('account', '==', account)
    .where('status', '==', 'done')
    .orderBy('to', 'desc')
    .orderBy('createdAt', 'desc');
