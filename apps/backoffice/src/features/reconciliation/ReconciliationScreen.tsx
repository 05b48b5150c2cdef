import { reconciliations, usePagedList } from '@lepta/client';
import { blankAsNull, dateInput, rublesOrZeroInput, sum } from '@lepta/domain';
import { FormMoney, FormText, QueryContent, StateCard, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton, Page, PagedTable } from '../../components';
import { useToday, useUrlText } from '../../hooks';
import { ReconciliationDetail } from './ReconciliationDetail';
import { reconciliationStrings } from './strings';

const balanceForm = z.object({ bankBalance: blankAsNull(rublesOrZeroInput), date: dateInput });

function ReconcileButton({ onDone }: { onDone: () => void }): ReactNode {
  const t = useStrings(reconciliationStrings);
  return (
    <CommandButton
      command="reconcile"
      title={t('run')}
      icon="scale-balance"
      message={t('runMessage')}
      schema={balanceForm}
      defaults={{ bankBalance: '', date: useFormat().numericDay(useToday()) }}
      input={({ bankBalance, date }) => ({ bank: bankBalance === null ? null : { bankBalance, date } })}
      onDone={onDone}
    >
      {({ control }) => (
        <>
          <FormMoney control={control} name="bankBalance" label={t('typedBalance')} />
          <FormText control={control} name="date" label={t('typedDate')} autoComplete="off" />
        </>
      )}
    </CommandButton>
  );
}

export function ReconciliationScreen(): ReactNode {
  const t = useStrings(reconciliationStrings);
  const { numericDay, time } = useFormat();
  const [chosenId, choose] = useUrlText('item');
  return (
    <Page subtitle={t('subtitle')} actions={<ReconcileButton onDone={() => choose(null)} />}>
      <QueryContent query={usePagedList(reconciliations())}>
        {(runs) => {
          const shown = runs.find(({ id }) => id === chosenId) ?? runs[0];
          if (!shown) return <StateCard icon="scale-balance" title={t('empty')} hint={t('emptyHint')} />;
          return (
            <>
              <ReconciliationDetail {...shown} />
              <PagedTable
                label={t('history')}
                list={reconciliations()}
                csvName="reconciliations"
                onOpen={({ id }) => choose(id)}
                columns={[
                  {
                    title: t('when'),
                    kind: 'code',
                    value: ({ createdAt }) => `${numericDay(createdAt)} ${time(createdAt)}`,
                  },
                  { title: t('who'), value: ({ requestedByName }) => requestedByName ?? t('daily') },
                  { title: t('date'), kind: 'code', value: ({ date }) => numericDay(date) },
                  { title: t('bank'), kind: 'money', value: (run) => run.bankBalance + run.movedSince },
                  { title: t('books'), kind: 'money', value: ({ claims }) => sum(Object.values(claims)) },
                  { title: t('byHand'), kind: 'money', value: ({ unconfirmed }) => unconfirmed ?? null },
                  { title: t('difference'), kind: 'money', value: ({ difference }) => difference },
                ]}
              />
            </>
          );
        }}
      </QueryContent>
    </Page>
  );
}
