import { refuse } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';

export const chooseRole: Handler<'chooseRole'> = ({ store }, { role }, { id }) =>
  store.guarded(async (work) => {
    const user = await work.need('users', id);
    if (!user.role) work.update('users', id, { role });
    else if (user.role !== role) refuse({ reason: 'role-already-chosen' });
    return null;
  });
