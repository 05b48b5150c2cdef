import { DIRECTORY_LIMITS, type DirectoryRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

const { bytes, entries } = DIRECTORY_LIMITS;
const megabytes = bytes / 2 ** 20;

export const directoryRefusals: RefusalWording<DirectoryRefusal> = {
  'not-a-directory': {
    ru: 'Это не справочник БИК, или файл повреждён. Загрузите ED807 с сайта Банка России, не изменяя его.',
    en: 'This is not a BIK directory, or it is damaged. Load the Bank of Russia’s ED807 file as it was downloaded.',
  },
  'directory-partial': {
    ru: 'В файле только изменения или часть справочника. Нужен полный справочник.',
    en: 'This file holds only changes, or a part of the directory. Load the whole one.',
  },
  'directory-too-large': {
    ru: `Файл слишком большой. Справочник может занимать до ${megabytes} МБ без сжатия и содержать до ${entries} записей.`,
    en: `The file is too large. A directory may have up to ${megabytes} MB unzipped, and ${entries} entries.`,
  },
  'directory-outdated': ({ day, loaded }, { numericDay }) => ({
    ru: `Это справочник на ${numericDay(day)}, а загружен более новый: на ${numericDay(loaded)}.`,
    en: `This directory is for ${numericDay(day)}, and a newer one is loaded, for ${numericDay(loaded)}.`,
  }),
  'bank-not-listed': {
    ru: 'Этого БИК нет в справочнике. Укажите название банка и корреспондентский счёт.',
    en: 'This BIK is not in the directory. Enter the bank’s name and correspondent account.',
  },
  'bank-closed': {
    ru: 'Этот банк лишён лицензии или ликвидируется. Укажите счёт в другом банке.',
    en: 'This bank has lost its licence or is being wound up. Enter an account at another bank.',
  },
};
