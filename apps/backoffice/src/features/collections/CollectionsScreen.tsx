import { caseOfLoan, openCases, readDocuments, useClient, useDocument } from '@lepta/client';
import type { CollectionCase } from '@lepta/domain';
import { ChoiceChips, Stack, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { listed, Page, PagedTable, type Column } from '../../components';
import { useStaff, useToday, useUrlChoice } from '../../hooks';
import { contactOf } from './borrowerContact';
import {
  daysLate,
  LastCallCell,
  NameCell,
  NextActionCell,
  OwedCell,
  PhoneLink,
  PromiseCell,
  promiseOutcome,
} from './caseCells';
import { LogCallButton } from './LogCallButton';
import { collectionsStrings } from './strings';

const VIEWS = ['all', 'mine'] as const;

function useColumns(onCalling: (item: CollectionCase | null) => void): Column<CollectionCase>[] {
  const t = useStrings(collectionsStrings);
  const { numericDay } = useFormat();
  const { firestore } = useClient();
  const fromAccount =
    (part: 'name' | 'phone'): Column<CollectionCase>['lookUp'] =>
    async (cases) => {
      const users = await readDocuments(
        firestore,
        'users',
        cases.map(({ borrowerId }) => borrowerId),
      );
      return ({ borrowerId }) => {
        const user = users.get(borrowerId);
        return user ? contactOf(user)[part] : '';
      };
    };
  return [
    { title: t('borrower'), lookUp: fromAccount('name'), cell: (item) => <NameCell item={item} /> },
    { title: t('owed'), kind: 'money', value: ({ owed }) => owed, cell: (item) => <OwedCell item={item} /> },
    {
      title: t('nextAction'),
      value: ({ nextAction, nextActionOn }) => listed(t(`action.${nextAction}`), numericDay(nextActionOn)),
      cell: (item) => <NextActionCell item={item} />,
    },
    {
      title: t('promise.title'),
      value: ({ promise }) =>
        promise?.current
          ? listed(t('promise.terms', { amount: promise.amount, by: promise.by }), promiseOutcome(t, promise))
          : null,
      cell: (item) => <PromiseCell item={item} />,
    },
    {
      title: t('lastCall'),
      value: ({ lastCall }) => lastCall && listed(t(`entry.${lastCall.outcome}`), numericDay(lastCall.at)),
      cell: (item) => <LastCallCell item={item} />,
    },
    { title: t('assignee'), value: ({ assignee }) => assignee?.name ?? null },
    {
      title: t('phone'),
      kind: 'code',
      lookUp: fromAccount('phone'),
      cell: (item) => (
        <Stack gap={8} padding={4}>
          <PhoneLink item={item} />
          <LogCallButton item={item} onCalling={onCalling} />
        </Stack>
      ),
    },
  ];
}

export function CollectionsScreen(): ReactNode {
  const t = useStrings(collectionsStrings);
  const today = useToday();
  const { id: staffId } = useStaff();
  const [chosen, setView] = useUrlChoice('view', VIEWS);
  const [calling, setCalling] = useState<CollectionCase | null>(null);
  const kept = useDocument(calling && caseOfLoan(calling.id)).data ?? calling;
  const view = chosen ?? 'all';
  const options = VIEWS.map((value) => ({ value, label: t(`view.${value}`) }));
  return (
    <Page subtitle={t('subtitle')}>
      <PagedTable
        label={t('cases')}
        list={openCases(view === 'mine' ? staffId : null)}
        filters={<ChoiceChips label={t('whose')} options={options} value={view} onChange={setView} />}
        columns={useColumns(setCalling)}
        kept={kept}
        linkTo={({ id }) => ['Loan', { loanId: id }]}
        csvName="collections"
        csvOnly={[{ title: t('daysLate'), value: (item) => daysLate(item, today) }]}
        empty={{ state: 'success', title: t(`empty.${view}`), hint: t(`emptyHint.${view}`) }}
      />
    </Page>
  );
}
