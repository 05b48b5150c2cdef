import { useDocument, walletOf } from '@lepta/client';
import {
  commands,
  isTaxResident,
  nameOfClient,
  refundOfClosedTax,
  taxOwed,
  yearOf,
  type User,
  type Wallet,
} from '@lepta/domain';
import {
  Card,
  clientStrings,
  DividedList,
  FormChoice,
  FormText,
  LabelValueRow,
  QueryContent,
  ResidencyChange,
  Row,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { partStrings } from '../../components/strings';
import { useToday } from '../../hooks';
import { clientsStrings } from './strings';
import { clientTaxStrings } from './taxStrings';

const finding = commands.setTaxResidency.input.omit({ userId: true });

function TaxRows({ user, wallet }: { user: User; wallet: Wallet }): ReactNode {
  const t = useStrings(clientTaxStrings);
  const clients = useStrings(clientsStrings);
  const label = useStrings(clientStrings);
  const parts = useStrings(partStrings);
  const { money } = useFormat();
  const year = yearOf(useToday());
  const resident = isTaxResident(wallet, year);
  const { base = 0, withheld = 0 } = wallet.taxYears?.[year] ?? {};
  const owed = taxOwed(wallet);
  return (
    <>
      <DividedList>
        <LabelValueRow
          label={label('taxStatus')}
          value={wallet.foundNonResidentIn === year ? t('fixed') : label(`resident.${resident}`)}
        />
        <LabelValueRow label={t('base', { year })} value={money(base)} />
        <LabelValueRow label={t('withheld')} value={money(withheld)} />
        {owed !== 0 && (
          <LabelValueRow label={t(owed > 0 ? 'owed' : 'excess')} value={money(Math.abs(owed))} />
        )}
      </DividedList>
      {!user.closedAt && (
        <Row>
          <CommandButton
            command="setTaxResidency"
            variant="outline"
            title={t('set')}
            subject={nameOfClient(user)}
            message={t(refundOfClosedTax(wallet, year) > 0 ? 'refunds' : 'message', { year })}
            restsOn={resident}
            schema={finding}
            defaults={{ taxResident: !resident, cause: '' }}
            input={(values) => ({ ...values, userId: user.id })}
            preview={({ taxResident = resident }) => (
              <ResidencyChange wallet={wallet} year={year} resident={taxResident} />
            )}
            done={t('done')}
          >
            {({ control }) => (
              <>
                <FormChoice
                  control={control}
                  name="taxResident"
                  label={label('taxStatus')}
                  options={[true, false].map((value) => ({ value, label: label(`resident.${value}`) }))}
                />
                <FormText
                  control={control}
                  name="cause"
                  label={parts('cause')}
                  hint={clients('causeHint')}
                  multiline
                  autoFocus
                />
              </>
            )}
          </CommandButton>
        </Row>
      )}
    </>
  );
}

export function TaxCard({ user }: { user: User }): ReactNode {
  const t = useStrings(clientTaxStrings);
  const query = useDocument(walletOf(user.id));
  return (
    <Card testID="client-tax" title={t('title')} gap={4}>
      <QueryContent query={query}>
        {(wallet) => wallet && <TaxRows user={user} wallet={wallet} />}
      </QueryContent>
    </Card>
  );
}
