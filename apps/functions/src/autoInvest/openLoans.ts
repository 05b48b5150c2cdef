import type { PublishedLoan } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../core/services';

/** The loans that are raising, in the order in which auto-invest takes them: the nearest deadline first. */
export const openLoans = ({ store, now }: Context): Query<PublishedLoan> =>
  store
    .collection('loans')
    .where('status', '==', 'fundraising')
    .where('fundraisingEndsAt', '>', now)
    .orderBy('fundraisingEndsAt') as Query<PublishedLoan>;
