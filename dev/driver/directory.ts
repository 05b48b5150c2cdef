import type { Day, ListedBank, ResultOf } from '@lepta/domain';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { FICTIONAL_BANKS } from './fictional';
import type { Actor, Platform } from './platform';

const entryOf = ({ id, bankName, corrAccount, city, closed }: ListedBank): string =>
  `<BICDirectoryEntry BIC="${id}">` +
  `<ParticipantInfo NameP="${bankName}" Tnp="г" Nnp="${city.replace('г. ', '')}" PtType="${closed ? 90 : 20}"/>` +
  `<Accounts Account="${corrAccount}" RegulationAccountType="CRSA" AccountStatus="ACAC"/>` +
  '</BICDirectoryEntry>';

/** An ED807 message around the given entries. */
const directoryXml = (day: Day, entries: string): Buffer =>
  Buffer.from(
    iconv.encode(
      '<?xml version="1.0" encoding="WINDOWS-1251"?>' +
        `<ED807 xmlns="urn:cbr-ru:ed:v2.0" InfoTypeCode="FIRR" BusinessDay="${day}">${entries}</ED807>`,
      'windows-1251',
    ),
  );

/** A BIK directory, zipped as the Bank of Russia publishes it. */
export const directoryFile = (day: Day, banks: ListedBank[] = Object.values(FICTIONAL_BANKS)): Buffer =>
  Buffer.from(zipSync({ 'ED807_full.xml': directoryXml(day, banks.map(entryOf).join('')) }));

export const loadDirectory = (
  platform: Platform,
  staff: Actor,
  file: Buffer = directoryFile(platform.today),
): Promise<ResultOf<'loadDirectory'>> =>
  platform.call(staff, 'loadDirectory', { fileName: 'ED807.zip', base64: file.toString('base64') });
