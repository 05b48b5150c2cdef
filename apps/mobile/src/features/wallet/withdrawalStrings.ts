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
    changeAccount: 'Change the account',
  },
});
