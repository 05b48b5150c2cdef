import { shortCompanyName, sum, type MarketOffer, type Position } from '@lepta/domain';
import { Banner, Button, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { myOffersStrings } from './myOffersStrings';
import { marketStrings } from './strings';

const FIRST_NAMES = 3;

interface CoverageProps {
  /** How many, and of what. */
  title: string;
  items: Pick<Position, 'businessId' | 'companyName' | 'principalOutstanding'>[];
}

/** What one confirmation covers. */
export function Coverage({ title, items }: CoverageProps): ReactNode {
  const t = useStrings(myOffersStrings);
  const market = useStrings(marketStrings);
  const { money } = useFormat();
  const [shown, setShown] = useState(FIRST_NAMES);
  const names = [...new Map(items.map((each) => [each.businessId, each.companyName])).values()];
  const principal = money(sum(items.map((each) => each.principalOutstanding)));
  return (
    <Stack gap={4} testID="coverage">
      <Text weight="medium">{`${title} · ${market('card.principal')} ${principal}`}</Text>
      <Text variant="caption" color="secondary">
        {names.slice(0, shown).map(shortCompanyName).join('\n')}
      </Text>
      {names.length > shown && (
        <Button
          variant="ghost"
          size="sm"
          title={t('moreBorrowers', { count: names.length - shown })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Stack>
  );
}

/** Of so many offers that were `asked` for, these are still `open`. */
export function OffersCoverage({ asked, open }: { asked: number; open: MarketOffer[] }): ReactNode {
  const t = useStrings(myOffersStrings);
  if (open.length === 0) return <Banner tone="warning" message={t(asked > 1 ? 'allGone' : 'oneGone')} />;
  return (
    <>
      <Coverage title={t('offers', { count: open.length })} items={open} />
      {asked > open.length && <Banner message={t('gone', { gone: asked - open.length })} />}
      {open.some(({ cashOutId }) => cashOutId) && <Banner tone="warning" message={t('leavesCashOut')} />}
    </>
  );
}
