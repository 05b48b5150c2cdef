import { clientsBy } from '@lepta/client';
import { formatIdentifier, KYC_STATUSES, nameOfClient, ROLES, type User } from '@lepta/domain';
import { clientStrings, Grid, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { type Column, Page, PagedTable, SearchField, Select } from '../../components';
import { useUrlChoice, useUrlSort, useUrlText } from '../../hooks';
import { ClientStatusBadge, standingOf } from './ClientStatusBadge';
import { SearchNotes } from './SearchNotes';
import { clientsStrings } from './strings';
import { useClientSearch } from './useClientSearch';

const STATUSES = [...KYC_STATUSES, 'frozen'] as const;

export function ClientsScreen(): ReactNode {
  const t = useStrings(clientsStrings);
  const label = useStrings(clientStrings);
  const format = useFormat();
  const [text, setText] = useUrlText('q');
  const [role, setRole] = useUrlChoice('role', ROLES);
  const [status, setStatus] = useUrlChoice('status', STATUSES);
  const sort = useUrlSort(['createdAt']);
  const search = useClientSearch(text);

  const columns: Column<User>[] = [
    { title: t('client'), value: nameOfClient },
    { title: t('role'), value: (user) => label(`role.${user.role ?? 'none'}`) },
    {
      title: t('status'),
      kind: 'code',
      value: (user) => t(`standing.${standingOf(user)}`),
      cell: (user) => <ClientStatusBadge user={user} />,
    },
    { title: label('phone'), kind: 'code', value: ({ phone }) => phone && formatIdentifier(phone) },
    { title: label('email'), value: ({ email }) => email && formatIdentifier(email) },
    { title: t('reference'), kind: 'code', value: ({ reference }) => reference },
    {
      title: t('registered'),
      kind: 'code',
      sortBy: 'createdAt',
      value: ({ createdAt }) => format.numericDay(createdAt),
    },
  ];

  return (
    <Page subtitle={t('subtitle')}>
      <PagedTable
        label={t('subtitle')}
        list={search.active ? search.list : clientsBy({ role, status }, sort.order[1])}
        columns={columns}
        sort={search.active ? undefined : sort}
        linkTo={({ id }) => ['Client', { userId: id }]}
        csvName="clients"
        notes={<SearchNotes {...search} />}
        filters={
          <Grid minWidth={360} gap={12}>
            <SearchField
              label={t('search')}
              placeholder={t('searchHint')}
              value={text}
              onChange={setText}
              autoFocus
            />
            {!search.active && (
              <Grid minWidth={160} gap={12}>
                <Select
                  label={t('role')}
                  options={ROLES.map((value) => ({ value, label: label(`role.${value}`) }))}
                  value={role}
                  onChange={setRole}
                />
                <Select
                  label={t('status')}
                  options={STATUSES.map((value) => ({ value, label: t(`standing.${value}`) }))}
                  value={status}
                  onChange={setStatus}
                />
              </Grid>
            )}
          </Grid>
        }
      />
    </Page>
  );
}
