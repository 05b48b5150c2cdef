import { commands, nameOfClient, type User } from '@lepta/domain';
import { FormText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, CommandWithReasonButton } from '../../components';
import { partStrings } from '../../components/strings';
import { clientsStrings } from './strings';

const newSignIn = commands.changeIdentifier.input.omit({ userId: true });

export function ClientActions({ user }: { user: User }): ReactNode {
  const t = useStrings(clientsStrings);
  const parts = useStrings(partStrings);
  const userId = user.id;
  const subject = nameOfClient(user);
  const toggle = user.frozen ? 'unfreeze' : 'freeze';
  if (user.closedAt) return null;
  return (
    <>
      <CommandButton
        command="changeIdentifier"
        variant="outline"
        icon="cellphone-key"
        title={t('changeSignIn')}
        subject={subject}
        message={t('changeSignInMessage')}
        schema={newSignIn}
        defaults={{ identifier: '', cause: '' }}
        input={(values) => ({ ...values, userId })}
        confirmTitle={t('proposeSignIn')}
      >
        {({ control }) => (
          <>
            <FormText
              control={control}
              name="identifier"
              label={t('newIdentifier')}
              autoComplete="off"
              autoFocus
            />
            <FormText control={control} name="cause" label={parts('cause')} hint={t('causeHint')} multiline />
          </>
        )}
      </CommandButton>
      <CommandWithReasonButton
        key={toggle}
        command={`${toggle}Client`}
        variant={user.frozen ? 'tinted' : 'danger'}
        icon={user.frozen ? 'snowflake-off' : 'snowflake'}
        title={t(`${toggle}.title`)}
        subject={subject}
        message={t(`${toggle}.message`)}
        hint={t('causeHint')}
        input={({ cause }) => ({ userId, cause })}
        done={t(`${toggle}.done`)}
      />
    </>
  );
}
