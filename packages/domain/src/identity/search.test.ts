import { expect, test } from 'vitest';
import { contactIn, identifierBeginningIn, searchKey, searchKeysOf } from './search';

const keys = searchKeysOf(
  {
    fullName: 'Семёнова Анастасия Константиновна',
    inn: '770000000100',
    phone: '+79161234567',
    email: 'nastya.breadmaker88@post.example.com',
  },
  { name: 'ООО «Тёплый хлеб»', inn: '7700000016' },
);

test.for([
  'семен',
  'Анастасия Семёнова',
  'СЕМЕНОВА  Анастасия Константиновна',
  'Анастасия Константиновна Семёнова',
  'Семёнова А.К.',
  'Семенова А. К',
  'А.К. Семёнова',
  'А. Семёнова',
  'САК',
  'ооо "теплый',
  'хлеб',
  '7700 000016',
  '770000000100',
  'ИНН 770000000100',
  'инн:7700000016',
  'INN 7700 000016',
  'ИНН/КПП 7700000016/770001001',
  'ООО «Хлеб», ИНН 7700000016 КПП 770001001',
  '45-67',
  '916 123',
  '8 (916) 12',
  '+7 916 123-45-67',
  'тел. 123-45-67',
  'Nastya.Bread',
  'maker',
  '88@post',
  '@post.example.com',
  'e-mail: nastya.breadmaker88@post.example.com',
])('a client is found by %j', (text) => {
  expect(keys).toContain(searchKey(text));
});

test.for([
  'Семёнова Анна',
  'Анастасия Константиновна Смирнова',
  'Семёнова А.П.',
  '770000',
  'ИНН 7700000017',
  '567',
])('and not by %j', (text) => {
  expect(keys).not.toContain(searchKey(text));
});

test.for([
  ['Римская-Корсакова Анна-Мария Петровна', 'А.П. Римская-Корсакова'],
  ['Алиев Рашид Ильхам оглы', 'Рашид Ильхам оглы Алиев'],
  ['Алиев Рашид Ильхам оглы', 'Алиев Р.И.'],
  ['Телегина Инна', 'Инна Телегина'],
  ['Телегина Инна', 'тел'],
] as const)('%s is found by %j', ([fullName, text]) => {
  expect(searchKeysOf({ fullName, inn: '1' }, null)).toContain(searchKey(text));
});

test('a legal form is the same spelt out or as initials, and does not hide the name', () => {
  const forms = ['ООО', 'Общество с ограниченной ответственностью'];
  for (const stored of forms) {
    const bakery = searchKeysOf(
      { fullName: 'Иванов Иван', inn: '1' },
      { name: `${stored} «Хлеб»`, inn: '2' },
    );
    for (const typed of forms) {
      expect(bakery).toContain(searchKey(`${typed} "Хлеб"`));
      expect(bakery).not.toContain(searchKey(`${typed} "Молоко"`));
    }
  }
});

test('a search names a contact as people type it', () => {
  expect(['8 (900) 000-56-78', 'Vera@Example.com', 'км 1000 0004', 'Вера'].map(contactIn)).toEqual([
    ['phone', '+79000005678'],
    ['email', 'vera@example.com'],
    ['reference', 'KM-1000-0004'],
    null,
  ]);
});

test('or the beginning of a sign-in', () => {
  expect(['8 (900) 00', '900 00', '+7 900', 'Vera@Ex', '900', 'Вера'].map(identifierBeginningIn)).toEqual([
    '+790000',
    '+790000',
    '+7900',
    'vera@ex',
    null,
    null,
  ]);
});

test.for([
  'ИП Зимина',
  'Индивидуальный предприниматель Зимина Вера',
  'ИП Зимина В.О.',
  'ИП Вера Зимина',
  'зимина',
])('a sole proprietor is found by %j', (text) => {
  const person = { fullName: 'Зимина Вера Олеговна', inn: '770000041226' };
  expect(searchKeysOf(person, { ...person, name: `ИП ${person.fullName}` })).toContain(searchKey(text));
});
