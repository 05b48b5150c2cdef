import { preferencesOf, savePreferences, useClient, useDocument, useSession, useWrite } from '@lepta/client';
import type { Preferences } from '@lepta/domain';

type Choices = Omit<Preferences, 'id'>;

const NO_CHOICES: Choices = {};

/** A change shows at once, offline too. One that could not be saved gives way when the server is heard again. */
export function usePreferences(): [Choices | undefined, (changes: Choices) => void] {
  const { userId } = useSession();
  const { queries } = useClient();
  const spec = userId ? preferencesOf(userId) : null;
  const { data, dataUpdatedAt } = useDocument(spec);
  const write = useWrite(savePreferences);

  function change(changes: Choices): void {
    if (!spec) return;
    queries.setQueryData(
      ['document', spec],
      { ...data, ...changes, id: spec.id },
      { updatedAt: dataUpdatedAt },
    );
    write.mutate({ ...changes, id: spec.id });
  }
  return [data === null ? NO_CHOICES : data, change];
}
