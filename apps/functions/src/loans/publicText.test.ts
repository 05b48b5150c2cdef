import { expect, test } from 'vitest';
import { namesProprietor } from './publicText';

test.for([
  ['Зимина', 'Поручительство Зиминой В. О.', true],
  ['Зимина', 'ОБОРОТНЫЕ СРЕДСТВА ИП ЗИМИНА', true],
  ['Семёнов', 'Залог, данный Семеновым', true],
  ['Римская-Корсакова', 'Квартира Римской', true],
  ['Ким', 'Фургон ИП Ким', true],
  ['Зимина', 'ИНН 7700 0004 1226', true],
  ['Зимина', 'ОГРНИП 321770000004127', true],
  ['Зимина', 'Закупка зимней одежды', false],
  ['Кузнецов', 'Кузнечный пресс', false],
  ['Ли', 'Линия розлива на 500 л', false],
  ['Зимина', 'Поручительство собственника', false],
] as const)('%s in %j: %s', ([surname, text, named]) => {
  const proprietor = { name: `ИП ${surname} Вера`, inn: '770000041226', ogrn: '321770000004127' };
  expect(namesProprietor(text, proprietor)).toBe(named);
});
