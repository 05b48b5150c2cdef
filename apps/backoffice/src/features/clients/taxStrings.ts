import { defineStrings } from '@lepta/ui';

export const clientTaxStrings = defineStrings('desk.clientTax', {
  ru: {
    title: 'НДФЛ',
    fixed: 'Нерезидент, по решению комплаенса',
    base: 'Облагаемый доход за {{year}} год',
    withheld: 'Удержано',
    owed: 'Осталось удержать',
    excess: 'К возврату',
    set: 'Установить статус',
    message:
      'Налог пересчитается за весь {{year}} год, а клиент узнает об изменении. Статус нерезидента он не сможет снять сам до конца года.',
    refunds:
      'Налог пересчитается за весь {{year}} год. Резиденту оператор вернёт переплату из своих средств, поэтому этот статус утверждает второй сотрудник.',
    done: 'Налоговый статус установлен',
  },
  en: {
    title: 'Income tax',
    fixed: 'Non-resident, as compliance found',
    base: 'Taxable income in {{year}}',
    withheld: 'Withheld',
    owed: 'Still to withhold',
    excess: 'To be returned',
    set: 'Set tax status',
    message:
      'Tax is recalculated for all of {{year}}, and the client is told of a change. They cannot lift non-resident status themselves until the year ends.',
    refunds:
      'Tax is recalculated for all of {{year}}. A resident gets the excess back from the operator’s funds, so a second member of staff approves that status.',
    done: 'Tax status set',
  },
});
