import { SOLE_PROPRIETOR } from '../identity/proprietor';

/** A form comes before any that it contains. */
const LEGAL_FORMS = Object.entries({
  'общество с ограниченной ответственностью': 'ООО',
  'общество с дополнительной ответственностью': 'ОДО',
  'непубличное акционерное общество': 'НАО',
  'публичное акционерное общество': 'ПАО',
  'закрытое акционерное общество': 'ЗАО',
  'открытое акционерное общество': 'ОАО',
  'акционерное общество': 'АО',
  'сельскохозяйственный производственный кооператив': 'СПК',
  'сельскохозяйственный потребительский кооператив': 'СПоК',
  'производственный кооператив': 'ПК',
  'крестьянское фермерское хозяйство': 'КФХ',
  'автономная некоммерческая организация': 'АНО',
  'федеральное государственное унитарное предприятие': 'ФГУП',
  'государственное унитарное предприятие': 'ГУП',
  'муниципальное унитарное предприятие': 'МУП',
  'индивидуальный предприниматель': 'ИП',
  'limited liability company': 'LLC',
  'public joint stock company': 'PJSC',
  'joint stock company': 'JSC',
}).map(([words, initials]) => ({
  spelt: new RegExp(String.raw`(^|[\s,(»"])${words.replaceAll(' ', '[\\s()-]+')}(?=$|[\s,)«"“„])`, 'i'),
  initials,
}));

/** A name for a list or a title, with its legal form as initials. Papers and payment orders take the whole name. */
export const shortCompanyName = (name: string): string =>
  name === SOLE_PROPRIETOR
    ? name
    : LEGAL_FORMS.reduce((text, { spelt, initials }) => text.replace(spelt, `$1${initials}`), name);
