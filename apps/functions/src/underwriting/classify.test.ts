import { expect, test } from 'vitest';
import { classify } from './classify';

const INNS = { own: '7700000016', director: '770000000082', lepta: '7700000023', other: '7700000030' };
const insiders = { inn: INNS.own, representativeInn: INNS.director, operatorInn: INNS.lepta };

test.each([
  ['operating', 'in', '40702', 'other', 'Оплата по счёту № 5'],
  ['operating', 'in', '40702', 'other', 'Погашение кредиторской задолженности по акту'],
  ['operating', 'in', '03221', 'other', 'Оплата по государственному контракту'],
  ['operating', 'in', '30233', 'other', 'Зачисление средств по операциям эквайринга. Возврат покупки 0.00'],
  ['operating', 'in', '47422', 'other', 'Оплата за товар по кредитному договору покупателя'],
  ['operating', 'in', '40701', 'other', 'Оплата станка для передачи в лизинг'],
  ['operating', 'in', '20202', 'own', 'Торговая выручка'],
  ['operating', 'out', '70601', 'own', 'Комиссия за ведение счёта'],
  ['operating', 'out', '70601', 'other', 'Комиссия за перевод собственных средств'],
  ['operating', 'out', '40817', 'director', 'Заработная плата'],
  ['operating', 'out', '40702', 'other', 'Пополнение счёта за связь'],
  ['operating', 'out', '40702', 'other', 'Возвратная тара по накладной'],
  ['tax', 'out', '03100', 'other', 'Страховые взносы'],
  ['tax', 'out', '40101', 'other', ''],
  ['tax', 'out', '', 'other', 'ЕНП'],
  ['own', 'in', '40702', 'own', 'Перевод'],
  ['own', 'out', '40817', 'own', 'На карту'],
  ['own', 'in', '40817', 'director', 'Оплата по счёту № 6'],
  ['own', 'in', '42102', 'other', 'По договору'],
  ['own', 'in', '47426', 'other', 'Выплата процентов по депозиту'],
  ['own', 'in', '30233', 'other', 'ВЗНОС СОБСТВЕННЫХ СРЕДСТВ'],
  ['own', 'in', '30232', 'other', 'Пополнение счёта с карты'],
  ['own', 'out', '40817', 'director', 'Выплата дивидендов'],
  ['loan', 'in', '45207', 'own', 'По договору № 7'],
  ['loan', 'in', '40702', 'other', 'Предоставление заёмных средств'],
  ['loan', 'in', '40702', 'other', 'Возврат займа'],
  ['loan', 'in', '40817', 'director', 'Заём учредителя'],
  ['loan', 'out', '40702', 'other', 'Выдача займа по договору'],
  ['loan', 'in', '40701', 'lepta', 'MT-1234-5678'],
  ['debt', 'out', '45207', 'own', 'По договору № 7'],
  ['debt', 'out', '47427', 'other', 'Проценты по кредиту'],
  ['debt', 'out', '40702', 'other', 'Возврат займа'],
  ['debt', 'out', '40701', 'other', 'Оплата за услуги лизинга'],
  ['lepta', 'out', '40701', 'lepta', 'Платёж по займу'],
  ['refund', 'in', '40702', 'other', 'Частичный возврат аванса'],
  ['refund', 'out', '40702', 'other', 'Возврат оплаты за товар'],
  ['refund', 'in', '03100', 'other', 'Переплата'],
])('%s: money %s, account %s of %s, “%s”', (kind, direction, account, whose, purpose) => {
  const other = { account, inn: INNS[whose] };
  const own = { account: '40702', inn: INNS.own };
  const [payer, payee] = direction === 'in' ? [other, own] : [own, other];
  expect(classify({ direction, payer, payee, purpose }, insiders)).toBe(kind);
});
