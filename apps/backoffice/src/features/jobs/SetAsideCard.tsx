import { setAsideItems, useList } from '@lepta/client';
import { MAX_ITEMS_RETRIED, sum, type Kopecks, type SetAsideItem } from '@lepta/domain';
import {
  Badge,
  Button,
  Card,
  DividedList,
  QueryContent,
  Row,
  Stack,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandButton, Link } from '../../components';
import { useNow, useStaff } from '../../hooks';
import { jobStrings } from './strings';

const SHOWN_AT_FIRST = 3;

const heldFor = ({ held }: SetAsideItem): Kopecks => sum(Object.values(held ?? {}));

function RetryButton({
  items,
  title,
  subject,
}: {
  items: SetAsideItem[];
  title: string;
  subject: string;
}): ReactNode {
  const t = useStrings(jobStrings);
  return (
    <CommandButton
      command="retrySetAside"
      input={() => ({ itemIds: items.map(({ id }) => id) })}
      title={title}
      subject={subject}
      message={t('aside.retryMessage')}
      done={t('aside.retryStarted')}
      variant="outline"
      size="sm"
      disabled={items.every(({ status }) => status === 'retrying')}
    />
  );
}

function ItemRow({ item }: { item: SetAsideItem }): ReactNode {
  const t = useStrings(jobStrings);
  const format = useFormat();
  const now = useNow();
  const { collection, recordId, name, userId, loanId, retriedAt } = item;
  const title = [t(`aside.record.${collection}`), name].filter(Boolean).join(' · ');
  const missed = item.missed.map(({ kind }) => t(`kind.${kind}`));
  return (
    <Stack gap={4} style={{ paddingVertical: 12 }}>
      <Row wrap gap={12}>
        <Stack gap={0} flex>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="faint">
            {[...missed, format.age(item.createdAt, now)].join(' · ')}
          </Text>
        </Stack>
        {heldFor(item) > 0 ? (
          <Text variant="label">{format.money(heldFor(item))}</Text>
        ) : (
          <Text color="secondary">{t(item.held ? 'aside.nothingHeld' : 'aside.heldUnknown')}</Text>
        )}
        <RetryButton items={[item]} title={t('aside.retry')} subject={title} />
      </Row>
      <Text variant="caption" color="error" numberOfLines={3} selectable>
        {item.cause}
      </Text>
      <Row wrap gap={12}>
        {item.status === 'retrying' && <Badge tone="info" label={t('aside.retrying')} />}
        {item.status === 'waiting' && retriedAt !== null && (
          <Badge tone="error" label={t('aside.retryFailed', { age: format.age(retriedAt, now) })} />
        )}
        <Text variant="caption" color="secondary" selectable>
          {`${collection}/${recordId}`}
        </Text>
        {userId !== null && <Link to={['Client', { userId }]}>{t('aside.client')}</Link>}
        {loanId !== null && <Link to={['Loan', { loanId }]}>{t('loan')}</Link>}
      </Row>
    </Stack>
  );
}

function ItemsCard({ items }: { items: SetAsideItem[] }): ReactNode {
  const t = useStrings(jobStrings);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
  const summary = t(items.length < MAX_ITEMS_RETRIED ? 'aside.summary' : 'aside.summaryOfFirst', {
    items: items.length,
    held: sum(items.map(heldFor)),
  });
  return (
    <Card
      gap={4}
      title={t('aside.title')}
      subtitle={summary}
      action={items.length > 1 && <RetryButton items={items} title={t('aside.retryAll')} subject={summary} />}
      testID="set-aside"
    >
      <Text color="secondary">{t('aside.hint')}</Text>
      <DividedList>
        {shown.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </DividedList>
      {shown.length < items.length && (
        <Button variant="ghost" size="sm" title={t('aside.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

/** What jobs have set aside. It draws nothing while there is none. */
export function SetAsideCard(): ReactNode {
  const query = useList(useStaff().mayCall('retrySetAside') ? setAsideItems() : null);
  if (query.isPending || query.data?.length === 0) return null;
  return <QueryContent query={query}>{(items) => <ItemsCard items={items} />}</QueryContent>;
}
