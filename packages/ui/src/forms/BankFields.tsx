import type { BankDetails, BankLookup, ListedBank } from '@lepta/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { Banner } from '../display/Banner';
import { defineStrings, useStrings } from '../i18n/strings';
import { Text } from '../primitives/Text';
import { FormText, type Bound } from './formFields';

const bankStrings = defineStrings('bankFields', {
  ru: {
    bankName: 'Банк',
    corrAccount: 'Корреспондентский счёт',
    corrAccountHint: '20 цифр, у банков начинается с 301',
    listed: 'Корсчёт {{corrAccount}}',
    closed: 'Этот банк лишён лицензии или ликвидируется.',
    looking: 'Ищем банк…',
    unlisted: 'Банка нет в справочнике БИК. Проверьте реквизиты и введите недостающие.',
    unreachable: 'Справочник банков сейчас недоступен. Реквизиты банка можно ввести вручную.',
  },
  en: {
    bankName: 'Bank name',
    corrAccount: 'Correspondent account',
    corrAccountHint: '20 digits; a bank’s starts with 301',
    listed: 'Corr. account {{corrAccount}}',
    closed: 'This bank has lost its licence or is being wound up.',
    looking: 'Looking for the bank…',
    unlisted: 'The bank is not in the BIK directory. Check the details and fill in what is missing.',
    unreachable: 'The directory of banks cannot be reached. You can enter the bank’s details yourself.',
  },
});

type Filled = 'bankName' | 'corrAccount';
type BankValues = Pick<BankDetails, Filled>;

/** Keeps a field at the listed bank's value, and takes that back once the BIK is another's. */
function useFilled<Values extends BankValues>(
  control: Bound<Values>['control'],
  name: Filled,
  bank: ListedBank | undefined,
): Bound<Values> {
  const bound = { control, name: name as FieldPath<Values> };
  const { value, onChange } = useController(bound).field;
  const listed = bank?.[name];
  const lastListed = useRef(listed);
  useEffect(() => {
    const wanted = listed ?? (value === lastListed.current ? '' : value);
    lastListed.current = listed;
    if (wanted !== value) onChange(wanted);
  }, [listed, value, onChange]);
  return bound;
}

/** The part of a form that follows from a BIK: the listed bank, or fields for one that is not listed. */
export function BankFields<Values extends BankValues>({
  control,
  lookup: { state, bank },
}: Pick<Bound<Values>, 'control'> & { lookup: BankLookup }): ReactNode {
  const t = useStrings(bankStrings);
  const bankName = useFilled(control, 'bankName', bank);
  const corrAccount = useFilled(control, 'corrAccount', bank);
  if (state === 'no-bik') return null;
  if (state === 'listed')
    return (
      <Banner
        tone={bank.closed ? 'warning' : 'neutral'}
        icon="bank-outline"
        title={bank.bankName}
        message={bank.closed ? t('closed') : bank.city}
        testID="listed-bank"
      >
        <Text variant="caption">{t('listed', { corrAccount: bank.corrAccount })}</Text>
      </Banner>
    );
  return (
    <>
      <Text variant="caption" color="faint" role="status">
        {t(state)}
      </Text>
      {state !== 'looking' && (
        <>
          <FormText {...bankName} label={t('bankName')} autoComplete="off" />
          <FormText
            {...corrAccount}
            label={t('corrAccount')}
            hint={t('corrAccountHint')}
            inputMode="numeric"
            autoComplete="off"
          />
        </>
      )}
    </>
  );
}
