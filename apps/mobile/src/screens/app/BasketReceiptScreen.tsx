import { basketById } from '@lepta/client';
import { legId } from '@lepta/domain';
import { ChoiceChips, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ListScreen, ONE_PAGE } from '@/components';
import { ReceiptHero } from '@/features/basket/ReceiptHero';
import { ReceiptRow } from '@/features/basket/ReceiptRow';
import { receiptStrings } from '@/features/basket/receiptStrings';
import { useLinkedDocument } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

const VIEWS = ['all', 'bought', 'skipped'] as const;

export function BasketReceiptScreen({ route, navigation }: ScreenProps<'BasketReceipt'>): ReactNode {
  const t = useStrings(receiptStrings);
  const { dateTime } = useFormat();
  const query = useLinkedDocument(basketById(route.params.basketId));
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const basket = query.data;
  const legs = (basket?.legs ?? []).map((leg) => ({ ...leg, id: legId(leg) }));
  const legsIn = (name: typeof view): typeof legs =>
    legs.filter(({ outcome }) => name === 'all' || outcome?.status === name);
  return (
    <ListScreen
      divided
      title={t('title')}
      subtitle={basket ? dateTime(basket.createdAt) : undefined}
      header={
        basket && (
          <>
            <ReceiptHero {...basket} />
            {VIEWS.every((name) => legsIn(name).length > 0) && (
              <ChoiceChips
                scroll
                label={t('show.label')}
                options={VIEWS.map((value) => ({ value, label: t(`show.${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
          </>
        )
      }
      list={{ ...query, ...ONE_PAGE, data: basket === undefined ? undefined : legsIn(view) }}
      renderItem={(leg) => <ReceiptRow {...leg} />}
      empty={{
        icon: 'file-search-outline',
        title: t('missing.title'),
        hint: t('missing.hint'),
        action: { title: t('missing.action'), onPress: () => navigation.navigate('History') },
      }}
    />
  );
}
