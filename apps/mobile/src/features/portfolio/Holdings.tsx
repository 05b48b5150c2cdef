import { ChoiceChips, IconButton, TextField, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ListScreen } from '@/components';
import { HoldingRow } from './HoldingRow';
import type { Shelf, ShelfName } from './shelves';
import { portfolioStrings } from './strings';
import { useHoldings } from './useHoldings';

interface HoldingsProps {
  shelves: Shelf[];
  open: ShelfName;
  onOpen: (name: ShelfName) => void;
  /** Stands above the search. */
  children: ReactNode;
}

export function Holdings({ shelves, open, onOpen, children }: HoldingsProps): ReactNode {
  const t = useStrings(portfolioStrings);
  const { number } = useFormat();
  const [search, setSearch] = useState('');
  const options = shelves.map(({ group, count }) => ({
    value: group,
    label: t(`group.${group}`) + (count ? ` · ${number(count)}` : ''),
  }));
  return (
    <ListScreen
      ruled
      title={t('title')}
      header={
        <>
          {children}
          <TextField
            compact
            label={t('search.label')}
            icon="magnify"
            inputMode="search"
            maxLength={100}
            value={search}
            onChangeText={setSearch}
            suffix={
              search !== '' && (
                <IconButton plain icon="close" label={t('search.clear')} onPress={() => setSearch('')} />
              )
            }
          />
          {search === '' && (
            <ChoiceChips scroll label={t('groupLabel')} options={options} value={open} onChange={onOpen} />
          )}
        </>
      }
      list={useHoldings(open, search)}
      renderItem={(holding) => <HoldingRow holding={holding} />}
      empty={{ icon: 'magnify', title: t('search.none'), hint: t('search.noneHint') }}
    />
  );
}
