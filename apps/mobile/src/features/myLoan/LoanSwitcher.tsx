import type { Loan } from '@lepta/domain';
import {
  Chip,
  DividedList,
  ListRow,
  LoanStatusBadge,
  RadioMark,
  Row,
  Sheet,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { myLoanStrings } from './strings';

interface LoanSwitcherProps {
  loans: readonly Loan[];
  shownId: string;
  onPick: (loanId: string) => void;
}

/** Lets a borrower with several loans choose the one that a tab shows. */
export function LoanSwitcher({ loans, shownId, onPick }: LoanSwitcherProps): ReactNode {
  const t = useStrings(myLoanStrings);
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (loans.length < 2) return null;
  return (
    <Row>
      <Chip icon="swap-vertical" label={`${t('allLoans')} · ${loans.length}`} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('allLoans')} onClose={() => setOpen(false)}>
        <DividedList>
          {loans.map((loan) => (
            <ListRow
              key={loan.id}
              leading={<RadioMark chosen={loan.id === shownId} />}
              title={format.compactMoney(loan.amount)}
              caption={
                <Text variant="caption" color="faint" numberOfLines={2}>
                  {format.day(loan.issuedAt ?? loan.createdAt)} · {loan.purpose}
                </Text>
              }
              value={<LoanStatusBadge status={loan.status} />}
              onPress={() => {
                onPick(loan.id);
                setOpen(false);
              }}
            />
          ))}
        </DividedList>
      </Sheet>
    </Row>
  );
}
