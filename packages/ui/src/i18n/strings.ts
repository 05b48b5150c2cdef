import { use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BalancesHiddenContext, i18n } from './i18n';

interface Tree {
  [key: string]: string | Tree;
}

type RussianForm = 'one' | 'few' | 'many';

/** The same keys, with each plural in all the given forms. */
type Complete<Ru, Form extends string> = {
  [
    Key in keyof Ru as Key extends `${infer Base}_${RussianForm}` ? `${Base}_${Form}` : Key
  ]: Ru[Key] extends string ? string : Complete<Ru[Key], Form>;
};

type Placeholders<Text> = Text extends `${string}{{${infer Inner}}}${infer Rest}`
  ? (Inner extends `${infer Name},${string}` ? Name : Inner) | Placeholders<Rest>
  : never;

/** Each string's dotted key, with the values that it needs. */
type Entries<Ru, Path extends string = ''> = {
  [Key in keyof Ru & string]: Ru[Key] extends string
    ? Key extends `${infer Base}_${RussianForm}`
      ? { key: `${Path}${Base}`; needs: Placeholders<Ru[Key]> | 'count' }
      : { key: `${Path}${Key}`; needs: Placeholders<Ru[Key]> }
    : Entries<Ru[Key], `${Path}${Key}.`>;
}[keyof Ru & string];

interface Entry {
  key: string;
  needs: string;
}

type Values<Names extends string> = [Names] extends [never]
  ? [values?: object]
  : [values: Record<Names, string | number>];

type Translator<All extends Entry> = <Key extends All['key']>(
  key: Key,
  ...values: Values<Extract<All, { key: Key }>['needs']>
) => string;

interface Strings<All extends Entry> {
  namespace: string;
  /** Never set: it carries the keys' type. */
  entries?: All;
}

/** The type of `t` for a set of strings: `Translate<typeof homeStrings>`. */
export type Translate<Set> = Set extends Strings<infer All> ? Translator<All> : never;

/** Registers a feature's strings with i18next. The Russian ones fix the keys that English must have. */
export function defineStrings<const Ru extends Tree>(
  namespace: string,
  texts: { ru: Ru & NoInfer<Complete<Ru, RussianForm>>; en: NoInfer<Complete<Ru, 'one' | 'other'>> },
): Strings<Extract<Entries<Ru>, Entry>> {
  for (const [language, bundle] of Object.entries(texts)) i18n.addResourceBundle(language, namespace, bundle);
  return { namespace };
}

export function useStrings<All extends Entry>({ namespace }: Strings<All>): Translator<All> {
  const { t } = useTranslation(namespace);
  const balancesHidden = use(BalancesHiddenContext);
  return useCallback(
    (key: string, values?: object) => t(key, { ...values, balancesHidden }),
    [t, balancesHidden],
  ) as Translator<All>;
}
