import { MACRO_RATINGS, shortCompanyName, type BasketPlan, type Kopecks } from '@lepta/domain';
import {
  Card,
  Divider,
  FigureTile,
  Grid,
  Hero,
  ListRow,
  MACRO_COLORS,
  Row,
  ShareBar,
  Stack,
  Swatch,
  Text,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { basketStrings } from './strings';

export function PlanHero({ plan, amount }: { plan: BasketPlan; amount: Kopecks }): ReactNode {
  const t = useStrings(basketStrings);
  const { money, number, rate } = useUnmaskedFormat();
  return (
    <Hero
      testID="plan-total"
      label={t('plan.total')}
      value={money(plan.total)}
      caption={t(plan.total < amount ? 'plan.outOf' : 'plan.whole', { amount })}
    >
      <Stack gap={8}>
        <Grid>
          <FigureTile testID="plan-rate" label={t('plan.rate')} value={rate(plan.expectedRate)} />
          <FigureTile testID="plan-count" label={t('plan.count')} value={number(plan.legs.length)} />
        </Grid>
        <Text variant="caption" color="secondary">
          {t('plan.rateHint')}
        </Text>
      </Stack>
    </Hero>
  );
}

export function SpreadCard({ total, costByMacro, largestBorrower }: BasketPlan): ReactNode {
  const t = useStrings(basketStrings);
  const { money, percent } = useUnmaskedFormat();
  const { navigate } = useNavigation();
  if (!largestBorrower) return null;
  const { businessId, companyName, cost, share } = largestBorrower;
  const shares = MACRO_RATINGS.filter((macro) => costByMacro[macro] > 0).map((macro) => ({
    macro,
    value: (100 * costByMacro[macro]) / total,
    color: MACRO_COLORS[macro],
  }));
  return (
    <Card testID="plan-spread" title={t('spread.title')} style={{ paddingBottom: 4 }}>
      <ShareBar shares={shares} />
      <Row wrap gap={16} style={{ rowGap: 4 }}>
        {shares.map(({ macro, value, color }) => (
          <Row key={macro} accessible gap={4}>
            <Swatch color={color} />
            <Text variant="label">{macro}</Text>
            <Text color="secondary">{percent(value, 1)}</Text>
          </Row>
        ))}
      </Row>
      <Stack gap={0}>
        <Divider />
        <ListRow
          title={shortCompanyName(companyName)}
          caption={t('spread.largest')}
          value={percent(share, 1)}
          valueCaption={money(cost)}
          onPress={() => navigate('Borrower', { businessId })}
        />
      </Stack>
    </Card>
  );
}
