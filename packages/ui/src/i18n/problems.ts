import { readProblem } from '@lepta/domain';
import { defineStrings, useStrings } from './strings';

const problemStrings = defineStrings('problems', {
  ru: {
    required: 'Заполните поле',
    invalid: 'Проверьте значение',
    'too-long': 'Слишком длинно: максимум знаков — {{first, number}}',
    phone: 'Введите российский мобильный номер: +7 900 000-00-00',
    email: 'Проверьте адрес почты: name@example.ru',
    identifier: 'Введите российский мобильный номер или адрес почты',
    'not-a-number': 'Введите число цифрами',
    'ambiguous-number': 'Неясно, тысячи это или дробь. Отделите тысячи пробелом: 15 000',
    'too-many-decimals': 'Не больше двух знаков после запятой',
    'not-whole': 'Введите целое число',
    'not-positive': 'Сумма должна быть больше нуля',
    negative: 'Сумма не может быть отрицательной',
    'too-large': 'Слишком большое число',
    'out-of-range': 'Введите от {{first, number}} до {{second, number}}',
    'amount-out-of-range': 'Введите от {{first, unmaskedMoney}} до {{second, unmaskedMoney}}',
    date: 'Введите дату в виде ДД.ММ.ГГГГ',
    'future-date': 'Эта дата ещё не наступила',
    'under-age': 'Платформа доступна с 18 лет',
    'full-name': 'Введите фамилию и имя, как в паспорте',
    'mixed-alphabets': 'В одном слове смешаны русские и латинские буквы',
    unwritable: 'Банк не примет знак «{{sign}}». Напишите русскими буквами, как в документах',
    unprintable: 'Знак «{{sign}}» нельзя напечатать в договоре. Уберите или замените его',
    digits: 'Нужно ровно {{first}} цифр',
    passport: 'Проверьте серию и номер паспорта',
    inn: 'В ИНН опечатка: проверьте цифры',
    ogrn: 'В ОГРН опечатка: проверьте цифры',
    'record-number': 'Это номер записи в реестре (ГРН). ОГРН начинается с 1 или 5',
    kpp: 'В КПП должно быть 9 знаков',
    bik: 'Такого БИК не бывает',
    'card-number': 'Это номер карты. Нужен номер счёта из 20 цифр',
    'not-rubles': 'Нужен счёт в рублях',
    account: 'Счёт не сходится с БИК: проверьте оба номера',
    'corr-account': 'Корсчёт не сходится с БИК: проверьте оба номера',
    'person-account': 'Нужен ваш личный счёт: он начинается с 40817, 40820, 423 или 426',
    'company-account': 'Нужен расчётный счёт компании: он начинается с 405, 406 или 407',
    consent: 'Без этого мы не сможем продолжить',
  },
  en: {
    required: 'Fill in this field',
    invalid: 'Check this value',
    'too-long': 'Use at most {{first, number}} characters',
    phone: 'Enter a Russian mobile number: +7 900 000-00-00',
    email: 'Check the e-mail address: name@example.com',
    identifier: 'Enter a Russian mobile number or an e-mail address',
    'not-a-number': 'Enter a number in digits',
    'ambiguous-number': 'This could be thousands or a fraction. Separate thousands with a space: 15 000',
    'too-many-decimals': 'Use at most two decimals',
    'not-whole': 'Enter a whole number',
    'not-positive': 'The amount must be more than zero',
    negative: 'The amount cannot be negative',
    'too-large': 'This number is too large',
    'out-of-range': 'Enter from {{first, number}} to {{second, number}}',
    'amount-out-of-range': 'Enter from {{first, unmaskedMoney}} to {{second, unmaskedMoney}}',
    date: 'Enter a date as DD.MM.YYYY',
    'future-date': 'This date is in the future',
    'under-age': 'You must be 18 or older',
    'full-name': 'Enter your family and given names as in your passport',
    'mixed-alphabets': 'One word mixes Russian and Latin letters',
    unwritable: 'Banks do not take “{{sign}}”. Spell the name as Russian documents do',
    unprintable: '“{{sign}}” cannot be printed in a contract. Remove or replace it',
    digits: 'Enter exactly {{first}} digits',
    passport: 'Check the passport’s series and number',
    inn: 'This INN has a typo: check its digits',
    ogrn: 'This OGRN has a typo: check its digits',
    'record-number': 'This is the number of a register entry. An OGRN starts with 1 or 5',
    kpp: 'A KPP has 9 characters',
    bik: 'No bank has this BIK',
    'card-number': 'This is a card number. Enter the 20-digit account number',
    'not-rubles': 'The account must be in rubles',
    account: 'The account does not match the BIK: check both',
    'corr-account': 'The correspondent account does not match the BIK: check both',
    'person-account': 'Enter your own personal account: it starts with 40817, 40820, 423 or 426',
    'company-account': 'Enter the company’s own account: it starts with 405, 406 or 407',
    consent: 'We cannot go on without this',
  },
});

/** Words the problem that a schema gave for a field. */
export function useProblemText(): (message: string) => string {
  const t = useStrings(problemStrings);
  return (message) => {
    const { key, figures } = readProblem(message);
    const [first = 0, second = 0] = figures;
    const sign = key === 'unwritable' || key === 'unprintable' ? String.fromCodePoint(first) : '';
    return t(key, { first, second, sign });
  };
}
