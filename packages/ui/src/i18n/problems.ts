import { defineStrings, useStrings } from './strings';

const problemStrings = defineStrings('problems', {
  ru: { required: 'Заполните поле', invalid: 'Проверьте значение' },
  en: { required: 'Fill in this field', invalid: 'Check this value' },
});

/** Words the problem key that a schema gave for a field. */
export function useProblemText(): (problem: string) => string {
  const t = useStrings(problemStrings);
  return (problem) => t(problem === 'required' ? problem : 'invalid');
}
