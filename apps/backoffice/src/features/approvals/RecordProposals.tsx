import { proposalsAbout, useList } from '@lepta/client';
import { DAY } from '@lepta/domain';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks';
import { ProposalCard } from './ProposalCard';
import { LapsedBanner } from './ProposalDetails';
import { useDecidable } from './useDecidable';

const LAPSE_SHOWN_FOR = 3 * DAY;

/** For a record's own page: the proposals that wait, and any that has just lapsed and was not made again. */
export function RecordProposals({ subjectId }: { subjectId: string }): ReactNode {
  const now = useNow();
  const newestFirst = useList(proposalsAbout(subjectId, useDecidable())).data ?? [];
  return newestFirst.map((proposal) => {
    const { id, status, command, decidedAt } = proposal;
    if (decidedAt === null) return <ProposalCard key={id} proposal={proposal} />;
    const isLatest = newestFirst.find((each) => each.command === command) === proposal;
    const isNews = status === 'lapsed' && isLatest && now - decidedAt < LAPSE_SHOWN_FOR;
    return isNews && <LapsedBanner key={id} proposal={proposal} />;
  });
}
