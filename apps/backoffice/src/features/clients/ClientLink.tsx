import { useDocument, userById } from '@lepta/client';
import { nameOfClient } from '@lepta/domain';
import type { ReactNode } from 'react';
import { Link } from '../../components';

export function ClientLink({ userId }: { userId: string }): ReactNode {
  const { data: user, isPending } = useDocument(userById(userId));
  return isPending ? '…' : <Link to={['Client', { userId }]}>{user ? nameOfClient(user) : userId}</Link>;
}
