import { shortCompanyName } from '@lepta/domain';
import {
  Badge,
  checkable,
  commonStrings,
  Icon,
  ListRow,
  Row,
  Stack,
  Text,
  TOUCH_TARGET,
  Touchable,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RestructuredBadge } from '@/features/portfolio/RestructuredBadge';
import type { PlanRow } from './plan';
import { basketStrings } from './strings';

/** The box keeps or drops a leg, and the rest of the row opens its loan. */
export function PlannedLegRow({ leg, kept, onToggle }: PlanRow & { onToggle: () => void }): ReactNode {
  const t = useStrings(basketStrings);
  const common = useStrings(commonStrings);
  const { money, rate } = useUnmaskedFormat();
  const { navigate } = useNavigation();
  const { loanId, offer } = leg;
  const name = shortCompanyName(leg.companyName);
  const terms = [leg.rating, rate(leg.rate), common('shortMonths', { months: leg.termMonths })].join(' · ');
  const source = offer
    ? t(leg.isPart ? 'legs.part' : 'legs.offer', { price: offer.pricePercent })
    : t('legs.loan');
  const badges = {
    restructured: <RestructuredBadge />,
    late: <Badge tone="warning" label={t('legs.late')} />,
  };
  return (
    <Row gap={0} align="stretch" testID="plan-leg">
      <Touchable
        aria-label={t('legs.keep', { name })}
        {...checkable('checkbox', kept, onToggle)}
        style={styles.box}
      >
        <Icon
          name={kept ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={kept ? 'primary' : 'faint'}
        />
      </Touchable>
      <Stack flex>
        <ListRow
          title={name}
          caption={`${terms}\n${source}`}
          value={
            <Text variant="label" color={kept ? 'text' : 'faint'} style={!kept && styles.struck}>
              {money(leg.cost)}
            </Text>
          }
          footer={leg.blemish && badges[leg.blemish]}
          onPress={() => navigate('LoanDetail', { loanId })}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { width: TOUCH_TARGET, marginLeft: -10, paddingTop: 9, alignItems: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
