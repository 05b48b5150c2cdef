import { isUtf8 } from 'node:buffer';
import {
  bikInput,
  day,
  DIRECTORY_LIMITS,
  refuse,
  Refused,
  textInput,
  type Day,
  type ListedBank,
} from '@lepta/domain';
import { XMLParser } from 'fast-xml-parser';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import * as z from 'zod';

const ZIP_SIGNATURE = 'PK';
const WHOLE_DIRECTORY = 'FIRR';
const DELETED = { participant: 'PSDL', account: 'ACDL' };
/** A bank's correspondent account, and a treasury office's single treasury account. */
const CORRESPONDENT = ['CRSA', 'UTRA'];
const LIQUIDATOR = '90';
const LICENCE_REVOKED = 'LWRS';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['BICDirectoryEntry', 'Accounts', 'RstrList'].includes(name),
});

const entry = z.object({
  BIC: bikInput,
  ParticipantInfo: z.object({
    NameP: textInput(160),
    Tnp: z.string().max(5).default(''),
    Nnp: z.string().max(25).default(''),
    PtType: z.string().optional(),
    ParticipantStatus: z.string().optional(),
    RstrList: z.array(z.object({ Rstr: z.string() })).default([]),
  }),
  Accounts: z
    .array(
      z.object({
        Account: z.string().length(20),
        RegulationAccountType: z.string(),
        AccountStatus: z.string().optional(),
      }),
    )
    .default([]),
});

const message = z.object({
  ED807: z.object({
    BusinessDay: day,
    InfoTypeCode: z.string(),
    PartInfo: z.unknown().optional(),
    BICDirectoryEntry: z.array(entry),
  }),
});

function requireWithinLimit(bytes: number): void {
  if (bytes > DIRECTORY_LIMITS.bytes) refuse({ reason: 'directory-too-large' });
}

/** The first XML file of an archive. */
function unzipped(archive: Buffer): Buffer {
  let found = 0;
  const files = unzipSync(archive, {
    filter({ name, originalSize }) {
      requireWithinLimit(originalSize);
      return /\.xml$/i.test(name) && ++found === 1;
    },
  });
  return Buffer.concat(Object.values(files));
}

function messageIn(file: Buffer): z.output<typeof message>['ED807'] {
  requireWithinLimit(file.length);
  try {
    const xml = file.toString('latin1', 0, 2) === ZIP_SIGNATURE ? unzipped(file) : file;
    // A copy that an editor saved again would give every bank a garbled name.
    if (isUtf8(xml)) refuse({ reason: 'not-a-directory' });
    return message.parse(parser.parse(iconv.decode(xml, 'windows-1251'), true)).ED807;
  } catch (cause) {
    throw cause instanceof Refused ? cause : new Refused({ reason: 'not-a-directory' }, { cause });
  }
}

/** Nothing for a participant whose BIK does not settle the correspondent account: one with none, or with two. */
function bankIn({ BIC, ParticipantInfo: info, Accounts }: z.output<typeof entry>): ListedBank[] {
  const [account, another] = Accounts.filter(
    (each) => CORRESPONDENT.includes(each.RegulationAccountType) && each.AccountStatus !== DELETED.account,
  );
  if (!account || another || info.ParticipantStatus === DELETED.participant) return [];
  return [
    {
      id: BIC,
      bankName: info.NameP,
      corrAccount: account.Account,
      city: [info.Tnp.replace(/\.$/, ''), info.Nnp].filter(Boolean).join('. '),
      closed: info.PtType === LIQUIDATOR || info.RstrList.some(({ Rstr }) => Rstr === LICENCE_REVOKED),
    },
  ];
}

/** Reads the Bank of Russia's BIK directory, as it is downloaded or unzipped. The banks are by BIK. */
export function readDirectory(file: Buffer): { day: Day; banks: Map<string, ListedBank> } {
  const { BusinessDay, InfoTypeCode, PartInfo, BICDirectoryEntry: entries } = messageIn(file);
  if (InfoTypeCode !== WHOLE_DIRECTORY || PartInfo) refuse({ reason: 'directory-partial' });
  if (entries.length > DIRECTORY_LIMITS.entries) refuse({ reason: 'directory-too-large' });
  return { day: BusinessDay, banks: new Map(entries.flatMap(bankIn).map((bank) => [bank.id, bank])) };
}
