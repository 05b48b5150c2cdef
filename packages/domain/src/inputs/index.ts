export * from './bank';
export * from './controlDigits';
export * from './date';
export * from './identifier';
export { inBankSpelling, UNPRINTABLE, UNWRITABLE } from './letters';
export * from './names';
export * from './numbers';
export * from './problems';
export { companyInnInput, kppInput, ogrnInput, ogrnipInput, passportInput, personInnInput } from './registry';
export {
  blankAsNull,
  causeInput,
  cutText,
  foldCase,
  foldText,
  linesInput,
  textInput,
  wordsOf,
  type Input,
} from './text';
