import { MINUTE, rubles } from '@lepta/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { IN_GROUPS } from '../forms/notation';
import { formats } from './formats';

const { ru, en } = formats;
const plain = (text) => text.replaceAll('\u00a0', ' ');

afterEach(() => vi.unstubAllEnvs());

test.each([
  [47_516_20, '47 516,20', '47 516.20'],
  [1_000_00, '1 000', '1 000'],
  [5, '0,05', '0.05'],
])('%i kopecks fill a field as %s', (amount, inRussian, inEnglish) => {
  expect([ru, en].map(({ typedMoney }) => plain(IN_GROUPS.show(typedMoney(amount))))).toEqual([
    inRussian,
    inEnglish,
  ]);
});

test.each([
  [0, '0 ₽', '0 ₽'],
  [950, '950 ₽', '950 ₽'],
  [12_340, '12,3 тыс. ₽', '12.3K ₽'],
  [999_990, '1 млн ₽', '1M ₽'],
  [-2_500_000_000, '−2,5 млрд ₽', '−2.5B ₽'],
])('shortens %i rubles', (whole, russian, english) => {
  expect([ru, en].map(({ compactMoney }) => plain(compactMoney(rubles(whole))))).toEqual([russian, english]);
});

test.each([
  [null, '—'],
  [26.81, '26,8%'],
  [26.15, '26,2%'],
  [-0.01, '0%'],
  [-100, '−100%'],
  [999, '999%'],
  [999.01, '> 999%'],
])('shows the effective rate %s as %s', (rate, text) => {
  expect(plain(ru.rate(rate))).toBe(text);
});

test.each(['Pacific/Honolulu', 'UTC', 'Asia/Kamchatka'])('keeps to Moscow time on a device in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(plain(ru.dateTime(Date.parse('2026-12-31T21:05:00Z')))).toBe('1 янв. 2027, 00:05');
  expect(plain(ru.longDay('2027-03-01'))).toBe('1 марта 2027');
});

test('a device whose clock is behind never shows an age in the future', () => {
  expect(ru.age(0, 5 * MINUTE)).toBe('5 минут назад');
  expect(en.age(5 * MINUTE, 0)).toBe('just now');
  expect(ru.age(0, MINUTE)).toBe('1 минуту назад');
  expect(ru.age(0, 65 * MINUTE)).toBe('1 час назад');
});
