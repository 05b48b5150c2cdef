import type { PapersRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const papersRefusals: RefusalWording<PapersRefusal> = {
  'legal-texts-changed': {
    ru: 'Документы платформы изменились. Примите новую редакцию: Профиль → Документы.',
    en: 'The platform’s documents have changed. Accept the new version in Profile → Documents.',
  },
  'app-outdated': {
    ru: 'Вышла новая редакция документа. Обновите приложение, чтобы её прочитать.',
    en: 'There is a newer version of this document. Update the app to read it.',
  },
  'period-reversed': {
    ru: 'Период не может начинаться в будущем или позже своего конца.',
    en: 'A period cannot start in the future, or after it ends.',
  },
  'statement-too-long': {
    ru: 'За этот период слишком много операций для одной выписки. Выберите период короче.',
    en: 'This period has too many operations for one statement. Choose a shorter one.',
  },
  'too-many-exports': {
    ru: 'Слишком много выгрузок за час. Попробуйте позже.',
    en: 'Too many exports this hour. Try again later.',
  },
  'too-many-papers': ({ limit }) => ({
    ru: `За час можно получить не больше ${limit} документов. Попробуйте позже.`,
    en: `You can get up to ${limit} documents an hour. Try again later.`,
  }),
};
