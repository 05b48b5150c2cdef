import {
  CASH_OUT,
  daysToFloor,
  stillOwed,
  type CashOutPlan,
  type Percent,
  type Kopecks,
} from '@lepta/domain';
import {
  Amount,
  Card,
  DividedList,
  FigureTile,
  Grid,
  Hero,
  Icon,
  LabelValueRow,
  ListRow,
  Row,
  Text,
  useFormat,
  useStrings,
  type IconName,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { certainPart, scopeOf } from './figures';
import { Footnote } from './Footnote';
import { cashOutStrings } from './strings';

interface PlanProps {
  plan: CashOutPlan;
}

export function PlanHero({ plan }: PlanProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const { money } = useFormat();
  const wallet = useWallet().data;
  const certain = certainPart(plan, wallet ? stillOwed(wallet) : 0);
  const total = { value: money(plan.total), testID: 'plan-total' };
  if (plan.worstCase.count === 0) return <Hero label={t('plan.certain')} {...total} />;
  return (
    <Hero label={t('plan.ifSold', { share: plan.floorPercent })} caption={t('plan.noPromise')} {...total}>
      <Grid>
        <FigureTile label={t('plan.withNoSale')} value={money(certain)} testID="plan-certain" />
        <FigureTile label={t('plan.onSales')} value={money(plan.total - certain)} />
      </Grid>
    </Hero>
  );
}

export function ThereNowCard({ plan }: PlanProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const { money } = useFormat();
  const { fromWallet, reservations, debt, buyers, floorPercent, worstCase } = plan;
  const hasBuyers = buyers.atStart + buyers.atFloor > 0;
  const note = hasBuyers ? 'estimate' : buyers.isPartial ? 'noneCounted' : 'noBuyers';
  const estimate = (share: Percent, amount: Kopecks): ReactNode => (
    <LabelValueRow
      label={t('now.buyers', { share })}
      value={buyers.isPartial ? t('now.atLeast', { amount: money(amount) }) : `≈\u00a0${money(amount)}`}
    />
  );
  return (
    <Card title={t('now.title')} gap={4} testID="plan-now">
      <DividedList>
        {debt > 0 && <LabelValueRow label={t('now.debt')} value={money(debt)} />}
        <LabelValueRow label={t('now.wallet')} value={money(fromWallet)} />
        {reservations.count > 0 && (
          <LabelValueRow
            label={t('now.reservations', { count: reservations.count })}
            value={money(reservations.amount)}
          />
        )}
        {hasBuyers && estimate(CASH_OUT.startPercent, buyers.atStart)}
        {hasBuyers && floorPercent < CASH_OUT.startPercent && estimate(floorPercent, buyers.atFloor)}
      </DividedList>
      {worstCase.count > 0 && <Footnote>{t(`now.${note}`)}</Footnote>}
    </Card>
  );
}

export function WorstCaseCard({ plan }: PlanProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const { money } = useFormat();
  const { count, principal, discount, interest, fee, proceeds, loss } = plan.worstCase;
  return (
    <Card
      title={t('worst.title')}
      subtitle={t('worst.positions', { count, share: plan.floorPercent })}
      gap={4}
      testID="plan-worst"
    >
      <DividedList>
        <LabelValueRow label={t('worst.principal')} value={money(principal)} />
        {discount > 0 && <LabelValueRow label={t('worst.discount')} value={money(-discount)} />}
        {interest > 0 && <LabelValueRow label={t('worst.interest')} value={money(interest)} />}
        <LabelValueRow label={t('worst.fee', { share: plan.feePercent })} value={money(-fee)} />
        <LabelValueRow label={t('worst.proceeds')} value={money(proceeds)} strong />
        <LabelValueRow label={t('worst.loss')} value={money(loss)} color={loss > 0 ? 'error' : undefined} />
      </DividedList>
      <Footnote>{t('worst.lossHint')}</Footnote>
      {plan.waiting.count > 0 && <Footnote>{t('worst.waiting', { amount: plan.waiting.amount })}</Footnote>}
    </Card>
  );
}

export function LeftOutCard({ plan: { blocked } }: PlanProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const { navigate } = useNavigation();
  return (
    blocked.length > 0 && (
      <Card title={t('blocked.title')} gap={4} testID="plan-left-out">
        <DividedList>
          {blocked.map(({ because, count, amount }) => (
            <ListRow
              key={because}
              title={t(`blocked.${because}.title`, { count })}
              value={<Amount value={amount} />}
              footer={<Footnote>{t(`blocked.${because}.hint`)}</Footnote>}
              onPress={because === 'listed' ? () => navigate('MyOffers') : undefined}
            />
          ))}
        </DividedList>
      </Card>
    )
  );
}

function Point({ icon, children }: { icon: IconName; children: string }): ReactNode {
  return (
    <Row gap={12} align="flex-start">
      <Icon name={icon} size={22} color="primary" />
      <Text color="secondary" flex>
        {children}
      </Text>
    </Row>
  );
}

export function CourseCard({ plan }: PlanProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const { floorPercent, pausesAutoInvest } = plan;
  const count = daysToFloor(floorPercent);
  return (
    <Card title={t('course.title')}>
      <Point icon="tag-outline">{t(`course.lists.${scopeOf(plan)}`, { start: CASH_OUT.startPercent })}</Point>
      {count > 0 && <Point icon="arrow-down">{t('course.steps', { count, floor: floorPercent })}</Point>}
      <Point icon="bank-outline">{t('course.sends')}</Point>
      {pausesAutoInvest && <Point icon="pause-circle-outline">{t(`course.pauses.${scopeOf(plan)}`)}</Point>}
      <Point icon="flag-checkered">{t('course.ends', { days: CASH_OUT.days })}</Point>
    </Card>
  );
}
