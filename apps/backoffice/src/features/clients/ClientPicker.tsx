import { useDocument, useList, userById } from '@lepta/client';
import { formatIdentifier, nameOfClient, type Role, type User } from '@lepta/domain';
import { DividedList, Field, IconButton, ListRow, Stack, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { SearchField } from '../../components';
import { SearchNotes } from './SearchNotes';
import { clientsStrings } from './strings';
import { useClientSearch } from './useClientSearch';

interface ClientPickerProps {
  label: string;
  role: Role;
  /** The chosen client's id. */
  value: string | null;
  onChange: (client: User | null) => void;
  error?: string;
}

const described = (user: User): { title: string; caption: string } => ({
  title: nameOfClient(user),
  caption: [user.reference, formatIdentifier(user.identifier)].filter(Boolean).join(' · '),
});

/** Finds an approved client whose account is open. */
export function ClientPicker({ label, role, value, onChange, error }: ClientPickerProps): ReactNode {
  const t = useStrings(clientsStrings);
  const [text, setText] = useState('');
  const search = useClientSearch(text);
  const matches = useList(search.list);
  const found = matches.data?.filter(
    (user) => user.role === role && user.kycStatus === 'approved' && !user.closedAt,
  );
  const chosen = useDocument(value ? userById(value) : null).data;

  if (chosen)
    return (
      <Field label={label} error={error}>
        <ListRow
          {...described(chosen)}
          icon="account-check-outline"
          trailing={<IconButton plain icon="close" label={t('change')} onPress={() => onChange(null)} />}
        />
      </Field>
    );
  return (
    <Stack gap={4}>
      <SearchField
        label={label}
        value={text}
        onChange={setText}
        hint={t(found?.length === 0 && !search.cutShort ? 'nobody' : 'searchHint')}
        error={error}
      />
      <SearchNotes cutShort={search.cutShort} error={search.error ?? matches.error} />
      <DividedList>
        {found?.map((user) => (
          <ListRow key={user.id} {...described(user)} onPress={() => onChange(user)} />
        ))}
      </DividedList>
    </Stack>
  );
}
