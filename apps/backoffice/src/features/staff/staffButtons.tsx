import { refusalOf } from '@lepta/client';
import { commands, STAFF_ROLES, type StaffMember, type StaffRole } from '@lepta/domain';
import { Checkbox, commonStrings, FormChoice, FormText, useStrings, type Option } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandButton } from '../../components';
import { staffStrings } from './strings';
import { useRoleNames } from './useRoleNames';

const newMember = commands.addStaff.input.omit({ closeClientAccount: true });
const rolesOnly = commands.setStaffRoles.input.pick({ roles: true });

function useRoleOptions(): Option<StaffRole>[] {
  const roleNames = useRoleNames();
  return STAFF_ROLES.map((value) => ({ value, label: roleNames(value) }));
}

export function AddStaffButton(): ReactNode {
  const t = useStrings(staffStrings);
  const options = useRoleOptions();
  // The server has said that a client signs in with this, and the answer holds for no other.
  const [client, setClient] = useState<{ identifier: string; close: boolean } | null>(null);
  return (
    <CommandButton
      command="addStaff"
      icon="plus"
      title={t('add')}
      confirmTitle={t('addConfirm')}
      schema={newMember}
      defaults={{ name: '', identifier: '', roles: [] }}
      input={(member) => ({
        ...member,
        ...(client?.identifier === member.identifier && { closeClientAccount: client.close }),
      })}
      onOpen={() => setClient(null)}
      onFailed={(error, { identifier }) => {
        if (refusalOf(error)?.reason === 'closes-client-account') setClient({ identifier, close: false });
      }}
      done={t('added')}
    >
      {({ control }) => (
        <>
          <FormText control={control} name="name" label={t('name')} autoComplete="off" autoFocus />
          <FormText
            control={control}
            name="identifier"
            label={t('identifier')}
            hint={t('identifierHint')}
            autoComplete="off"
          />
          <FormChoice control={control} name="roles" label={t('roles')} options={options} multiple />
          {client && (
            <Checkbox
              label={t('closeClientAccount')}
              value={client.close}
              onChange={(close) => setClient({ ...client, close })}
            />
          )}
        </>
      )}
    </CommandButton>
  );
}

export function ChangeRolesButton({ member }: { member: StaffMember }): ReactNode {
  const t = useStrings(staffStrings);
  const common = useStrings(commonStrings);
  const roleNames = useRoleNames();
  const options = useRoleOptions();
  return (
    <CommandButton
      command="setStaffRoles"
      variant="ghost"
      size="sm"
      title={t('change')}
      subject={member.name}
      seen={{ roles: member.roles }}
      editing={{ describe: ({ roles }) => ({ [t('roles')]: roleNames(...roles) }) }}
      confirmTitle={common('save')}
      schema={rolesOnly}
      defaults={{ roles: member.roles }}
      input={({ roles }) => ({ staffId: member.id, roles })}
      done={t('changed')}
    >
      {({ control }) => (
        <FormChoice
          control={control}
          name="roles"
          label={t('roles')}
          hint={t('changeHint')}
          options={options}
          multiple
        />
      )}
    </CommandButton>
  );
}
