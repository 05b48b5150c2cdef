import { Chip, FormMoney, Row, Stack, useFailureText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { marketStrings } from './strings';
import type { PartChoice, Purchase } from './usePurchase';

/** How much of an offer to buy, with the limit that keeps the buyer from all of it. */
export function PartField({
  offer,
  choice,
  quote,
  refusal,
  action,
}: Purchase & { choice: PartChoice }): ReactNode {
  const t = useStrings(marketStrings);
  const failureText = useFailureText();
  const { principal: largest, boundBy } = choice.largest;
  const sums = { ...choice.range, whole: offer.principalOutstanding, largest };
  const misfit = choice.misfit ? t('part.misfit', sums) : undefined;
  return (
    <Stack gap={8}>
      <FormMoney
        control={choice.control}
        name="amount"
        label={t('part.label')}
        hint={t(`part.boundBy.${boundBy?.reason ?? 'nothing'}`, sums)}
        error={refusal ? failureText(refusal) : misfit}
        onChange={action.reset}
      />
      {quote?.principal !== largest && (
        <Row>
          <Chip label={t(boundBy ? 'part.largest' : 'part.all')} onPress={choice.fillLargest} />
        </Row>
      )}
    </Stack>
  );
}
