import type { Proposal, ProposalOf, QuoteOf, SecondedCommand } from '@lepta/domain';
import { commonStrings, useFormat, useLanguage, useStrings } from '@lepta/ui';
import type { Change } from '../../components';
import type { Facts } from './facts';
import { PROPOSALS } from './proposals';

interface Written {
  label: string;
  value: string;
}

interface ProposalWords {
  titleOf(proposal: Proposal): string;
  effectOf(proposal: Proposal): string;
  inputOf<Name extends SecondedCommand>(proposal: ProposalOf<Name>): Written[];
  changesOf<Name extends SecondedCommand>(
    command: Name,
    before: QuoteOf<Name>,
    after: QuoteOf<Name>,
  ): Change[];
}

/** Any proposal in the language in use. */
export function useProposalWords(): ProposalWords {
  const language = useLanguage();
  const format = useFormat();
  const common = useStrings(commonStrings);

  function write<Fields>(facts: Partial<Facts<Fields>>, record: Fields): Written[] {
    return (Object.keys(facts) as (keyof Fields)[]).flatMap((key) => {
      const fact = facts[key];
      if (!fact || record[key] === undefined) return [];
      const value = record[key] as Exclude<Fields[keyof Fields], undefined>;
      return { label: fact.label[language], value: fact.show(value, format, language, common) };
    });
  }

  return {
    titleOf: ({ command }) => PROPOSALS[command].title[language],
    effectOf: ({ command }) => PROPOSALS[command].effect[language],
    inputOf: ({ command, input }) => write(PROPOSALS[command].input, input),
    changesOf(command, before, after) {
      const { figures } = PROPOSALS[command];
      const earlier = write(figures, before);
      return write(figures, after).map(({ label, value }, index) => ({
        label,
        before: earlier[index]?.value ?? '—',
        after: value,
      }));
    },
  };
}
