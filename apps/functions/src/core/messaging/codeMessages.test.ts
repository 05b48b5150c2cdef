import { formatRubles, MAX_AMOUNT } from '@lepta/domain';
import { describe, expect, test } from 'vitest';
import { codeFor, codeMessage } from './codeMessages';

const PHONE = '+79000001234';
const longest = {
  amount: MAX_AMOUNT - 1,
  account: '40817810100000004321',
  companyName: `Общество с ограниченной ответственностью «${'Я'.repeat(100)}»`,
  identifier: `${'a'.repeat(64)}@lepta.test`,
  months: 120,
  sends: 'repayments',
  every: 'week',
  count: 200,
  pricePercent: 149.99,
};

describe.each(['ru', 'en'] as const)('in %s', (language) => {
  test.each(Object.entries(codeFor))('%s is one SMS, in which only a name is cut', (_, purposeOf) => {
    const purpose = purposeOf(longest);
    const { text } = codeMessage(PHONE, '123456', purpose, language);
    expect(text.length).toBeLessThanOrEqual(70);
    expect(text).toMatch(/^(Код|Code) 123456\. .*(не сообщайте|share it)/i);

    const upToName = purposeOf({ ...longest, companyName: '@', identifier: 'x@lepta.test' })[language];
    expect(text.toLowerCase()).toContain(upToName.replace(/ \S+ \S*@.*/, ''));
    const amount = formatRubles(longest.amount, language);
    expect(text.includes(amount)).toBe(purpose[language].includes(amount));
  });
});

test('an SMS names the action, the amount and the account', () => {
  const purpose = codeFor.withdrawal({ ...longest, amount: 1_500_050 });
  expect(codeMessage(PHONE, '123456', purpose, 'ru').text.replace(/\s/g, ' ')).toBe(
    'Код 123456. Не сообщайте его. Вывод 15 000,50 ₽ на счёт *4321',
  );
});

test('a spelt-out legal form leaves room for the borrower’s own name', () => {
  const companyName = 'Общество с ограниченной ответственностью «Тёплый хлеб»';
  const purpose = codeFor.investment({ amount: 1_000_000, companyName });
  expect(codeMessage(PHONE, '123456', purpose, 'ru').text.replace(/\s/g, ' ')).toBe(
    'Код 123456. Не сообщайте его. Инвестиция 10 000 ₽ в ООО «Тёплый хлеб»',
  );
});

test('an e-mail keeps the whole name', () => {
  const { text } = codeMessage('anna@lepta.test', '123456', codeFor.investment(longest), 'ru');
  expect(text).toContain(longest.companyName);
});
