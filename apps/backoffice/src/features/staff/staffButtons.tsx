import { commands, STAFF_ROLES, type StaffMember, type StaffRole } from '@lepta/domain';
import { commonStrings, FormChoice, FormText, useStrings, type Option } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { staffStrings } from './strings';
import { useRoleNames } from './useRoleNames';

const rolesOnly = commands.setStaffRoles.input.pick({ roles: true });

function useRoleOptions(): Option<StaffRole>[] {
  const roleNames = useRoleNames();
  return STAFF_ROLES.map((value) => ({ value, label: roleNames(value) }));
}

export function AddStaffButton(): ReactNode {
  const t = useStrings(staffStrings);
  const options = useRoleOptions();
  return (
    <CommandButton
      command="addStaff"
      icon="plus"
      title={t('add')}
      confirmTitle={t('addConfirm')}
      schema={commands.addStaff.input}
      defaults={{ name: '', identifier: '', roles: [] }}
      input={(member) => member}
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
        </>
      )}
    </CommandButton>
  );
}

export function ChangeRolesButton({ member }: { member: StaffMember }): ReactNode {
  const t = useStrings(staffStrings);
  const common = useStrings(commonStrings);
  const options = useRoleOptions();
  return (
    <CommandButton
      command="setStaffRoles"
      variant="ghost"
      size="sm"
      title={t('change')}
      subject={member.name}
      restsOn={member.roles}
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
