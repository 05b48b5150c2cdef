export * from './bank';
export * from './controlDigits';
export * from './date';
export * from './identifier';
export * from './numbers';
export * from './problems';
export { companyInnInput, kppInput, ogrnInput, passportInput, personInnInput } from './registry';
export { blankAsNull, causeInput, cutText, foldText, fullNameInput, textInput, type Input } from './text';
