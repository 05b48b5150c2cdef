import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';

type AnyRoute = Record<string, Partial<Record<string, string>> | undefined>;

/** A text kept in the address as `?key=…`. It is empty when absent. */
export function useUrlText(key: string): [string, (text: string | null) => void] {
  const navigation = useNavigation<NavigationProp<AnyRoute>>();
  const { params } = useRoute<RouteProp<AnyRoute>>();
  return [String(params?.[key] ?? ''), (text) => navigation.setParams({ [key]: text || undefined })];
}

/** One of the given values, kept in the address. Anything else there reads as null. */
export function useUrlChoice<Value extends string>(
  key: string,
  values: readonly Value[],
): [Value | null, (value: Value | null) => void] {
  const [text, setText] = useUrlText(key);
  return [values.find((value) => value === text) ?? null, setText];
}

export interface Sort<Field extends string = string> {
  order: readonly [Field, 'asc' | 'desc'];
  /** Sorts by the field, largest first, or reverses the order if it already does. */
  toggle(field: string): void;
}

/** A table's order, kept in the address as `?sort=field` or `?sort=-field`. The first field is the usual one. */
export function useUrlSort<const Field extends string>(
  fields: readonly [Field, ...Field[]],
  usual: 'asc' | 'desc' = 'desc',
): Sort<Field> {
  const [text, setText] = useUrlText('sort');
  const chosen = fields.find((field) => field === text.replace(/^-/, ''));
  const order: Sort<Field>['order'] = chosen
    ? [chosen, chosen === text ? 'asc' : 'desc']
    : [fields[0], usual];
  return {
    order,
    toggle: (field) => setText(field === order[0] && order[1] === 'desc' ? field : `-${field}`),
  };
}
