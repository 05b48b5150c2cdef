import { BANK_FILE_LIMITS, type BankRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

export const bankRefusals: RefusalWording<BankRefusal> = {
  'payment-already-recorded': {
    ru: 'Платёж с таким номером, счётом и суммой уже учтён этой или близкой датой. Если он в невыясненных, зачислите его оттуда.',
    en: 'A payment with this number, account and amount is already recorded, on or near this date. If it is unmatched, assign it from there.',
  },
  'payment-already-resolved': {
    ru: 'Этот платёж уже разобран.',
    en: 'This payment has been resolved already.',
  },
  'payment-not-reversible': {
    ru: 'Эту операцию сторнировать нельзя: она уже сторнирована, подтверждена банком или выдала заём.',
    en: 'This cannot be reversed: it is reversed already, the bank has confirmed it, or it issued a loan.',
  },
  'tax-days-past': {
    ru: 'Сегодняшний и прошедшие дни изменить нельзя. Последним днём удержания может быть сегодня или позже. Новый первый день можно назначить на завтра или позже, пока налог не удерживается.',
    en: 'Today and past days cannot change. Withholding can end today or later. While it is off, it can be set to start tomorrow or later.',
  },
  'no-treasury-details': {
    ru: 'Сначала укажите реквизиты Казначейства в настройках.',
    en: 'Enter the Treasury’s details in Settings first.',
  },
  'treasury-changed': {
    ru: 'Реквизиты Казначейства изменились после создания выплаты. Отклоните её и уплатите налог заново.',
    en: 'The Treasury’s details have changed since the tax was queued. Mark its payout as failed, and pay it again.',
  },
  'tax-period-not-closed': {
    ru: 'Период ещё не закрыт, и сумма налога не окончательна.',
    en: 'The period has not closed, so its tax is not final.',
  },
  'no-tax-to-pay': {
    ru: 'Платить нечего: налог за этот период уже отправлен или не возник.',
    en: 'There is nothing to pay: this period’s tax has been sent already, or there was none.',
  },
  'advance-not-needed': {
    ru: 'Аванс вносят только с 23 по 31 декабря. За другие периоды налог платят после их закрытия.',
    en: 'An advance is paid only from 23 to 31 December. Any other period is paid once it has closed.',
  },
  'above-operator-funds': ({ funds }, { money }) => ({
    ru: `Эту сумму платят из средств оператора, а их только ${money(funds)}. Пополните их или, если можно, уменьшите сумму.`,
    en: `This comes from the operator’s funds, which are only ${money(funds)}. Pay more in, or lower the sum if you can.`,
  }),
  'payout-line-set-aside': ({ payee }) => ({
    ru: `Похоже, банк уже исполнил эту выплату (${payee}), но строка выписки отложена. Сначала повторите её в разделе «Обзор».`,
    en: `The bank seems to have paid ${payee} already, but the statement’s line is set aside. Retry it on the Overview first.`,
  }),
  'too-many-register-parts': withRetryTime({
    ru: 'Слишком много выгрузок регистра за час.',
    en: 'Too many exports of the register this hour.',
  }),
  'not-a-tax-return': {
    ru: 'Возвратом налога можно зачислить не больше, чем уплачено по этому поручению и ещё не вернулось. Проверьте поручение и сумму.',
    en: 'No more can come back as tax than this order paid, less earlier returns. Check the order and the sum.',
  },
  'tax-paid-again': {
    ru: 'Эти деньги уже снова отправлены в бюджет. Сначала отклоните новую выплату налога.',
    en: 'This money has been sent to the Treasury again. Mark the new tax payout as failed first.',
  },
  'wrong-corr-account': {
    ru: 'Корреспондентский счёт не сходится с БИК {{bik}}. Проверьте его.',
    en: 'The correspondent account does not match BIK {{bik}}. Check it.',
  },
  'payer-details-incomplete': {
    ru: 'В выписке нет имени плательщика либо верного счёта и БИК, поэтому поручение не составить. Зачислите платёж в средства оператора и верните его через банк.',
    en: 'The statement lacks the payer’s name, or a valid account and BIK, so no order can be made. Assign the payment to the operator’s funds, and return it at the bank.',
  },
  'wallet-takes-no-deposits': {
    ru: 'У клиента нет открытого кошелька: он не инвестор, не прошёл проверку или закрыл аккаунт.',
    en: 'This client has no open wallet: they are not an investor, are not approved, or have closed the account.',
  },
  'payout-not-in-flight': {
    ru: 'Выплата уже исполнена или отклонена.',
    en: 'This payout has already settled or failed.',
  },
  'bank-date-in-future': {
    ru: 'Дата операции в банке не может быть в будущем.',
    en: 'The bank’s date cannot be in the future.',
  },
  'bank-date-too-early': ({ earliest }, { numericDay }) => ({
    ru: `Дата операции в банке не может быть раньше ${numericDay(earliest)}.`,
    en: `The bank’s date cannot be before ${numericDay(earliest)}.`,
  }),
  'operator-has-no-account': {
    ru: 'Сначала укажите счёт оператора в настройках.',
    en: 'Set the operator’s bank account in Settings first.',
  },
  'not-a-statement': {
    ru: 'Это не выписка для 1С: в файле не читается заголовок или раздел с остатками. Выгрузите из банка выписку в формате «1С» (файл .txt). PDF и Excel не подойдут.',
    en: 'This is not a 1C statement: it has no readable header or balances. Export the statement “for 1C” from the bank, as a .txt file. A PDF or a spreadsheet will not do.',
  },
  'statement-too-large': (_, { number }) => ({
    ru: `В выписке может быть до ${number(BANK_FILE_LIMITS.payments)} платежей и до ${BANK_FILE_LIMITS.bytes / 2 ** 20} МБ. Выгрузите период по частям.`,
    en: `A statement may hold up to ${number(BANK_FILE_LIMITS.payments)} payments and ${BANK_FILE_LIMITS.bytes / 2 ** 20} MB. Export the period in parts.`,
  }),
  'statement-cut-off': ({ line }) => ({
    ru: `Файл оборван на строке ${line}. Выгрузите выписку заново.`,
    en: `The file is cut off at line ${line}. Export the statement again.`,
  }),
  'statement-bad-value': ({ line, field, value }) => ({
    ru: `В разделе со строки ${line} не читается поле ${field}: ${value ? `«${value}»` : 'оно пустое'}.`,
    en: `In the section at line ${line}, ${field} cannot be read: ${value ? `“${value}”` : 'it is empty'}.`,
  }),
  'statement-of-another-account': ({ account }) => ({
    ru: `Это выписка по счёту ${account}, а не по счёту оператора.`,
    en: `This statement is of account ${account}, not of the operator’s.`,
  }),
  'statement-foreign-payment': ({ line }) => ({
    ru: `В платеже со строки ${line} счёт выписки не указан ни у плательщика, ни у получателя.`,
    en: `The payment at line ${line} has the statement’s account as neither payer nor payee.`,
  }),
  'statement-totals-disagree': ({ field, stated, counted }, { money }) => ({
    ru: `Итоги не сходятся: в поле ${field} указано ${money(stated)}, а по платежам выходит ${money(counted)}.`,
    en: `The totals disagree: ${field} says ${money(stated)}, and the payments come to ${money(counted)}.`,
  }),
  'statement-splits-day': ({ day }, { numericDay }) => ({
    ru: `Судя по остаткам, в этой выписке только часть дня ${numericDay(day)}, а в уже загруженной части есть точно такой же платёж. Выгрузите этот день целиком, чтобы учесть оба.`,
    en: `By its balances this statement holds only part of ${numericDay(day)}, and the part already uploaded has an identical payment. Export that whole day, so that both count.`,
  }),
  'statement-already-confirmed': {
    ru: 'Эта выписка уже проведена.',
    en: 'This statement has been confirmed already.',
  },
  'statement-importing': {
    ru: 'Выписка ещё проводится. Дождитесь окончания.',
    en: 'A statement is still being imported. Wait for it to finish.',
  },
  'no-statement': {
    ru: 'Сверять пока не с чем: загрузите выписку или введите остаток.',
    en: 'There is nothing to compare with yet: import a statement or enter the balance.',
  },
  'payout-not-queued': ({ payee }) => ({
    ru: `Выплата уже в другом реестре или закрыта: ${payee}.`,
    en: `The payout to ${payee} is already in another batch, or closed.`,
  }),
  'payee-frozen': ({ payee }) => ({
    ru: `Аккаунт получателя заморожен: ${payee}. Отклоните выплату или снимите заморозку.`,
    en: `The account of ${payee} is frozen. Fail the payout, or unfreeze the account.`,
  }),
  'batch-not-approved': {
    ru: 'Сначала реестр должен утвердить другой сотрудник.',
    en: 'Another member of staff must approve the batch first.',
  },
  'batch-finished': {
    ru: 'В реестре не осталось неисполненных выплат.',
    en: 'Every payout in this batch has settled or failed.',
  },
};
