import type { BorrowerNames } from '@lepta/client';
import type { User } from '@lepta/domain';
import { clientStrings, useStrings } from '@lepta/ui';
import { useMemo } from 'react';

/** An approved investor looks a proprietor's name up. A proprietor reads only their own loans. */
export function useBorrowerNames(me: User | null | undefined): BorrowerNames {
  const label = useStrings(clientStrings);
  const source = me?.role === 'investor' && me.kycStatus === 'approved' ? 'businesses' : null;
  const otherwise = (me?.role === 'borrower' && me.displayName) || label('proprietor');
  return useMemo(() => ({ source, otherwise }), [source, otherwise]);
}
