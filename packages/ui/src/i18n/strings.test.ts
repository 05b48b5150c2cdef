import { expect, test } from 'vitest';
import { commonStrings } from './commonStrings';
import { i18n } from './i18n';
import { defineStrings } from './strings';

test('counts take the plural forms of each language', () => {
  const days = (lng) =>
    [1, 2, 5, 11, 21].map((count) => i18n.t('days', { ns: commonStrings.namespace, lng, count }));
  expect(days('ru')).toEqual(['1 день', '2 дня', '5 дней', '11 дней', '21 день']);
  expect(days('en')).toEqual(['1 day', '2 days', '5 days', '11 days', '21 days']);
});

test("figures are formatted, and users' text stays as it is", () => {
  const { namespace } = defineStrings('sample', {
    ru: { lent: '{{name}}: {{amount, money}}' },
    en: { lent: '{{name}}: {{amount, money}}' },
  });
  const values = { ns: namespace, name: '<b>"Луч" & $t(lent)', amount: 10_050 };
  expect(i18n.t('lent', { ...values, lng: 'ru' })).toBe(`${values.name}: 100,50\u00a0₽`);
  expect(i18n.t('lent', { ...values, lng: 'en' })).toBe(`${values.name}: 100.50\u00a0₽`);
});
