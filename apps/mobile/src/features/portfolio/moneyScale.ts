import { rubles, type Kopecks } from '@lepta/domain';

interface MoneyScale {
  name: 'rubles' | 'thousands' | 'millions';
  unit: Kopecks;
  decimals: number;
}

/** The unit that keeps the highest bar's figure within four digits. */
export function moneyScale(highest: Kopecks): MoneyScale {
  if (highest < rubles(1000)) return { name: 'rubles', unit: rubles(1), decimals: 0 };
  const [name, unit] =
    highest < rubles(1e6) ? (['thousands', rubles(1000)] as const) : (['millions', rubles(1e6)] as const);
  return { name, unit, decimals: highest < 100 * unit ? 1 : 0 };
}
