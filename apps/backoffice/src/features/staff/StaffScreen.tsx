import { allStaff, pendingProposals, useList } from '@lepta/client';
import { formatIdentifier, STAFF_ROLES, type StaffMember } from '@lepta/domain';
import { Badge, Banner, Card, DividedList, ListRow, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { type Column, Page, PagedTable } from '../../components';
import { useStaff } from '../../hooks';
import { ProposalCard } from '../approvals/ProposalCard';
import { AddStaffButton, ChangeRolesButton } from './staffButtons';
import { staffStrings } from './strings';
import { useRoleNames } from './useRoleNames';

function OnlyAdminBanner(): ReactNode {
  const t = useStrings(staffStrings);
  const team = useList(allStaff()).data ?? [];
  if (team.filter(({ roles }) => roles.includes('admin')).length !== 1) return null;
  const remedy = team.length === 1 ? 'add' : 'restore';
  return <Banner tone="warning" title={t('onlyAdmin.title')} message={t(`onlyAdmin.${remedy}`)} />;
}

function WaitingProposals(): ReactNode {
  const waiting = useList(pendingProposals(['addStaff', 'setStaffRoles'])).data;
  return waiting?.map((proposal) => <ProposalCard key={proposal.id} proposal={proposal} />);
}

export function StaffScreen(): ReactNode {
  const t = useStrings(staffStrings);
  const roleNames = useRoleNames();
  const format = useFormat();
  const me = useStaff();

  const columns: Column<StaffMember>[] = [
    {
      title: t('name'),
      value: ({ name }) => name,
      cell: ({ id, name }) => (id === me.id ? t('you', { name }) : name),
    },
    { title: t('identifier'), value: ({ identifier }) => formatIdentifier(identifier) },
    {
      title: t('roles'),
      value: ({ roles }) => roleNames(...roles) || t('revoked'),
      cell: ({ roles }) => (
        <Row wrap gap={4}>
          {roles.length === 0 && <Badge label={t('revoked')} />}
          {roles.map((role) => (
            <Badge key={role} tone="primary" label={roleNames(role)} />
          ))}
        </Row>
      ),
    },
    { title: t('since'), kind: 'code', value: ({ createdAt }) => format.numericDay(createdAt) },
    {
      title: t('actions'),
      kind: 'number',
      cell: (member) => (
        <Row justify="flex-end">
          <ChangeRolesButton member={member} />
        </Row>
      ),
    },
  ];

  return (
    <Page subtitle={t('subtitle')} actions={<AddStaffButton />}>
      <OnlyAdminBanner />
      <WaitingProposals />
      <PagedTable label={t('team')} list={allStaff()} columns={columns} csvName="staff" />
      <Card title={t('rights')} gap={4}>
        <DividedList>
          {STAFF_ROLES.map((role) => (
            <ListRow key={role} title={roleNames(role)} caption={t(`may.${role}`)} />
          ))}
        </DividedList>
      </Card>
    </Page>
  );
}
