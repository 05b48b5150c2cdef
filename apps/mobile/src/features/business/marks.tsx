import { marksOfBusiness, useDocument } from '@lepta/client';
import { markBeside, type BorrowerMark } from '@lepta/domain';
import { Badge, Banner, Card, ListRow, useStrings, type IconName, type Tone } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks';
import { businessStrings } from './strings';

interface Beside {
  loanId: string;
  businessId: string;
}

const LOOKS: Record<BorrowerMark, { tone: Tone; icon: IconName }> = {
  repeat: { tone: 'neutral', icon: 'repeat' },
  arrears: { tone: 'warning', icon: 'alert-outline' },
  default: { tone: 'error', icon: 'alert-circle-outline' },
};

/** Undefined until it is known. */
export function useBorrowerMark({ loanId, businessId }: Beside): BorrowerMark | null | undefined {
  const today = useToday();
  const marks = useDocument(marksOfBusiness(businessId)).data;
  return marks && markBeside(loanId, marks, today);
}

export function BorrowerBadge(beside: Beside): ReactNode {
  const t = useStrings(businessStrings);
  const mark = useBorrowerMark(beside);
  return mark && <Badge {...LOOKS[mark]} label={t(`mark.${mark}`)} />;
}

/** Heads a loan's or a position's page while its borrower is behind on another loan. */
export function OtherArrearsBanner(beside: Beside): ReactNode {
  const t = useStrings(businessStrings);
  const mark = useBorrowerMark(beside);
  if (!mark || mark === 'repeat') return null;
  return (
    <Banner {...LOOKS[mark]} testID="other-arrears" title={t(`mark.${mark}`)} message={t('mark.warning')} />
  );
}

export function BorrowerLinkCard(beside: Beside): ReactNode {
  const t = useStrings(businessStrings);
  const { navigate } = useNavigation();
  const mark = useBorrowerMark(beside);
  return (
    <Card rows>
      <ListRow
        icon="store-outline"
        title={t('open')}
        caption={mark === 'repeat' ? t('mark.repeat') : t('openHint')}
        onPress={() => navigate('Borrower', { businessId: beside.businessId })}
      />
    </Card>
  );
}
