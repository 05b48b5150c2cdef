import { BORROWER_STATEMENT_LIMITS, type UnderwritingRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

const { bytes, accounts, files, payments, uploadsADay } = BORROWER_STATEMENT_LIMITS;
const megabytes = bytes / 2 ** 20;

export const underwritingRefusals: RefusalWording<UnderwritingRefusal> = {
  'statement-file-too-large': {
    ru: `В одном файле может быть до ${megabytes} МБ и до ${accounts} счетов. Выгрузите выписку в формате 1С по частям, например по кварталам.`,
    en: `A file may have up to ${megabytes} MB and ${accounts} accounts. Export the statement in the 1C format in parts, such as by quarter.`,
  },
  'statement-of-another-business': ({ inn }) => ({
    ru: `Это выписка по чужому счёту: в ней ИНН ${inn}. Выгрузите выписку в формате 1С по расчётному счёту заёмщика.`,
    en: `This is another business’s statement, with INN ${inn}. Export the borrower’s own account in the 1C format.`,
  }),
  'statement-names-nobody': {
    ru: 'В выписке нет платежей с вашим ИНН, поэтому непонятно, чей это счёт. Выгрузите период, в котором были операции.',
    en: 'No payment in this statement has your INN, so we cannot tell whose account it is. Export a period that has payments.',
  },
  'statement-not-in-rubles': {
    ru: 'Это выписка по валютному счёту. Выгрузите выписку по рублёвому.',
    en: 'This account is in another currency. Export the statement of a ruble account.',
  },
  'statement-outside-period': ({ from }, { numericDay }) => ({
    ru: `В выписке нет ни одного из последних 12 месяцев. Выгрузите период с ${numericDay(from)} по сегодня.`,
    en: `This statement has none of the last 12 months. Export the period from ${numericDay(from)} to today.`,
  }),
  'statement-in-use': {
    ru: 'По этой выписке уже предложены условия, поэтому убрать её из заявки нельзя.',
    en: 'Terms have been offered on this statement, so it cannot be taken out of the application.',
  },
  'too-many-statements': (_, { number }) => ({
    ru: `Всего можно добавить до ${files} файлов и до ${number(payments)} платежей. Удалите выписки, которые повторяют друг друга.`,
    en: `You can add up to ${files} files and ${number(payments)} payments in all. Remove statements that repeat each other.`,
  }),
  'too-many-uploads': withRetryTime({
    ru: `За день можно отправить до ${uploadsADay} файлов.`,
    en: `You can send up to ${uploadsADay} files a day.`,
  }),
};
