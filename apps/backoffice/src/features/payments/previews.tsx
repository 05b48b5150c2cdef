import { useCommandQuery, useDocument, walletOf } from '@lepta/client';
import { walletChange, type InputOf, type Kopecks, type PaymentChange } from '@lepta/domain';
import { FailureBanner, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ChangesTable, useReportPreview } from '../../components';
import { useProposalWords } from '../approvals/useProposalWords';
import { GroundsBanner } from './GroundsBanner';
import { paymentsStrings } from './strings';

function PaymentChanges({ before, after }: PaymentChange): ReactNode {
  const t = useStrings(paymentsStrings);
  const { changesOf } = useProposalWords();
  return <ChangesTable label={t('changes')} changes={changesOf('recordPayment', before, after)} />;
}

/** What a hand entry would do to a wallet. */
export function DepositPreview({ userId, amount }: { userId: string; amount: Kopecks }): ReactNode {
  return (
    <QueryContent query={useDocument(walletOf(userId))}>
      {(wallet) => wallet && <PaymentChanges {...walletChange(wallet, amount)} />}
    </QueryContent>
  );
}

interface CorrectionPreviewProps extends InputOf<'previewPayment'> {
  /** Stands in place of the figures: a loan has a fuller preview of its own. */
  children?: ReactNode;
}

/** What the server would do on an assignment or a reversal, and whether it would ask a second member. */
export function CorrectionPreview({ children, ...input }: CorrectionPreviewProps): ReactNode {
  const t = useStrings(paymentsStrings);
  const query = useCommandQuery('previewPayment', input);
  useReportPreview(query.isFetching ? 'loading' : 'current');
  if (query.error) return children || <FailureBanner error={query.error} />;
  return (
    <QueryContent query={query}>
      {(change) => (
        <>
          <GroundsBanner title={t('needsSecond')} grounds={change.after.grounds} />
          {children || <PaymentChanges {...change} />}
        </>
      )}
    </QueryContent>
  );
}
