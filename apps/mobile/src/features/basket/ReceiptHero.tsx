import type { Basket } from '@lepta/domain';
import {
  FigureTile,
  Grid,
  Hero,
  ProgressBar,
  Stack,
  Text,
  useAnnounced,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { receiptStrings } from './receiptStrings';

export function ReceiptHero({ status, legs, total, spent, returned }: Basket): ReactNode {
  const t = useStrings(receiptStrings);
  const { money } = useFormat();
  const bought = legs.filter(({ outcome }) => outcome?.status === 'bought');
  const settled = legs.filter(({ outcome }) => outcome).length;
  const filling = status === 'filling';
  const result = bought.some(({ offer }) => !offer) ? 'reserved' : spent > 0 ? 'bought' : 'nothing';
  const note = t(`note.${filling ? 'filling' : result}`);
  const announced = useAnnounced([note]);
  return (
    <Hero
      testID="receipt-spent"
      tone={!filling && spent === 0 ? 'neutral' : undefined}
      label={t(filling ? 'spentSoFar' : 'spent')}
      value={money(spent)}
      caption={spent < total ? t('outOf', { total }) : undefined}
    >
      <Grid>
        <FigureTile
          testID="receipt-bought"
          label={t('show.bought')}
          value={t('share', { part: bought.length, all: legs.length })}
        />
        {filling ? (
          <FigureTile testID="receipt-held" label={t('held')} value={money(total - spent - returned)} />
        ) : (
          <FigureTile testID="receipt-returned" label={t('returned')} value={money(returned)} />
        )}
      </Grid>
      <Stack gap={8}>
        {filling && <ProgressBar label={t('filling.title')} value={settled} max={legs.length} />}
        <Text {...announced} testID="receipt-note" variant="caption" color="secondary">
          {note}
        </Text>
      </Stack>
    </Hero>
  );
}
