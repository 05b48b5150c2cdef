import { businessById, useDocument } from '@lepta/client';
import { shortCompanyName } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { exposureStrings } from './exposureStrings';

/** The name of a borrower that is known only by its id, with a plain word until it has been read. */
export function useBusinessName(businessId: string): string {
  const t = useStrings(exposureStrings);
  const business = useDocument(businessById(businessId)).data;
  return business ? shortCompanyName(business.name) : t('borrower');
}
