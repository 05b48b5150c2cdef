import { ChoiceChips, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ListScreen, SearchBox } from '@/components';
import type { HoldingGroup, HoldingGroupName } from './holdingGroups';
import { HoldingRow } from './HoldingRow';
import { portfolioStrings } from './strings';
import { useHoldings } from './useHoldings';

interface PortfolioPositionsProps {
  holdingGroups: HoldingGroup[];
  open: HoldingGroupName;
  onOpen: (name: HoldingGroupName) => void;
  /** Stands above the search. */
  children: ReactNode;
}

export function PortfolioPositions({
  holdingGroups,
  open,
  onOpen,
  children,
}: PortfolioPositionsProps): ReactNode {
  const t = useStrings(portfolioStrings);
  const { number } = useFormat();
  const [search, setSearch] = useState('');
  const { list, searching } = useHoldings(open, search);
  const options = holdingGroups.map(({ group, count }) => ({
    value: group,
    label: t(`group.${group}`) + (count ? ` · ${number(count)}` : ''),
  }));
  return (
    <ListScreen
      divided
      title={t('title')}
      header={
        <>
          {children}
          <SearchBox label={t('search.label')} value={search} onChange={setSearch} />
          {!searching && (
            <ChoiceChips scroll label={t('groupLabel')} options={options} value={open} onChange={onOpen} />
          )}
        </>
      }
      list={list}
      renderItem={(holding) => <HoldingRow holding={holding} />}
      empty={
        searching
          ? { icon: 'magnify', title: t('search.none'), hint: t('search.noneHint') }
          : { icon: 'briefcase-outline', title: t('emptyGroup') }
      }
    />
  );
}
