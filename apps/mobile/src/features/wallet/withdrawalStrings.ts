import { defineStrings } from '@lepta/ui';

export const withdrawalStrings = defineStrings('withdrawal', {
  ru: {
    title: 'Вывод средств',
    status: 'Статус',
    bank: 'Банк',
    account: 'Счёт',
    reference: 'Код платежа',
    sentOn: 'Отправлено',
    amount: 'Сумма',
    pending: 'Заявка принята. Мы сообщим, когда банк отправит перевод.',
    returned: 'Деньги вернулись в кошелёк.',
    paidAfterAll: 'Банк всё же исполнил этот перевод, поэтому возврат в кошелёк отменён.',
    refused: 'Перевод на счёт ••••\u00a0{{tail}} не\u00a0прошёл',
    refusedHint: '{{reason}}. Укажите другой счёт или, если этот снова работает, сохраните его заново.',
    changeAccount: 'Сменить счёт',
  },
  en: {
    title: 'Withdrawal',
    status: 'Status',
    bank: 'Bank',
    account: 'Account',
    reference: 'Reference',
    sentOn: 'Sent on',
    amount: 'Amount',
    pending: 'We have your request, and will tell you when the bank sends the money.',
    returned: 'The money went back to your wallet.',
    paidAfterAll: 'The bank made this transfer after all, so its refund to your wallet was taken back.',
    refused: 'The transfer to account ••••\u00a0{{tail}} failed',
    refusedHint: '{{reason}}. Enter another account or, if this one works now, save it again.',
    changeAccount: 'Change the account',
  },
});
