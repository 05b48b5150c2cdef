import {
  moscowDay,
  remainingYearlyLimit,
  smallestInvestment,
  spendable,
  type Buyer,
  type Instant,
  type Prospect,
} from '@lepta/domain';
import {
  Banner,
  Card,
  Chip,
  DividedList,
  FormMoney,
  ListRow,
  Row,
  useFailureText,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlockReminder } from '@/features/portfolio/BlockReminder';
import { ExpectedReceipts } from './ExpectedReceipts';
import { loanDetailStrings } from './strings';
import type { InvestForm } from './useInvestForm';

interface InvestCardProps {
  prospect: Prospect;
  buyer: Buyer;
  form: InvestForm;
  now: Instant;
}

function AmountField({ prospect, form }: Pick<InvestCardProps, 'prospect' | 'form'>): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money, number } = useFormat();
  const failureText = useFailureText();
  const bounds = {
    minimum: smallestInvestment(prospect.loan),
    largest: money(form.largest),
  };
  return (
    <>
      <FormMoney
        control={form.control}
        name="amount"
        label={t('amount')}
        hint={t(form.largest > bounds.minimum ? 'invest.range' : 'invest.only', bounds)}
        error={form.refusal ? failureText(form.refusal) : undefined}
        onChange={form.action.reset}
      />
      <Row wrap gap={4}>
        {form.usual.map((amount) => (
          <Chip
            key={amount}
            label={number(amount / 100)}
            selected={form.amount === amount}
            onPress={() => form.fill(amount)}
          />
        ))}
        <Chip
          label={t('invest.largest')}
          selected={form.amount === form.largest}
          onPress={() => form.fill(form.largest)}
        />
      </Row>
    </>
  );
}

export function InvestCard({ prospect, buyer, form, now }: InvestCardProps): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money } = useFormat();
  const failureText = useFailureText();
  const { navigate } = useNavigation();
  const today = moscowDay(now);
  const remaining = remainingYearlyLimit(buyer, today);
  return (
    <Card gap={8} title={t(prospect.reservation?.status === 'held' ? 'invest.topUp' : 'invest.title')}>
      {!form.obstacle && <BlockReminder businessId={prospect.loan.businessId} />}
      {form.obstacle ? (
        <Banner message={failureText(form.obstacle)} />
      ) : (
        <AmountField prospect={prospect} form={form} />
      )}
      <DividedList>
        {form.amount !== null && (
          <ExpectedReceipts terms={{ ...prospect.loan, amount: form.amount, issuedAt: today }} />
        )}
        <ListRow
          title={t('invest.deposit')}
          caption={t('invest.available', { amount: money(spendable(buyer.wallet)) })}
          onPress={() => navigate('Deposit')}
        />
        {remaining !== null && (
          <ListRow
            testID="yearly-limit"
            title={t('invest.yearlyLimit')}
            caption={t('invest.remaining', { amount: money(remaining) })}
            onPress={() => navigate('YearlyLimit')}
          />
        )}
      </DividedList>
    </Card>
  );
}
