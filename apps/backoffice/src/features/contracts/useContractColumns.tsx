import {
  dottedDate,
  isProprietor,
  NBSP,
  type ContractKind,
  type Party,
  type RegisteredContract,
} from '@lepta/domain';
import { commonStrings, useFormat, useStrings } from '@lepta/ui';
import { CaptionedCell, type Column } from '../../components';
import { contractStrings } from './strings';

/** The screen has no room for those that are `csvOnly`. */
type ContractColumn = Column<RegisteredContract> & { csvOnly?: boolean };
type Read<Value> = (contract: RegisteredContract) => Value | null | undefined;

const column = (
  title: string,
  read: Read<string | number>,
  kind?: ContractColumn['kind'],
): ContractColumn => ({
  title,
  kind,
  value: (contract) => read(contract) ?? null,
});

const inCsv = (...columns: ContractColumn[]): ContractColumn[] =>
  columns.map((each) => ({ ...each, csvOnly: true }));

/** A spreadsheet would take bare digits for a number, and drop a leading zero or round them. */
const labelled = (label: string, code?: string | null): string | undefined =>
  code ? `${label} ${code}` : undefined;

export function useContractColumns(kind: ContractKind): ContractColumn[] {
  const t = useStrings(contractStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();

  const registration = (party?: Party | null): string | undefined =>
    party ? labelled(t(isProprietor(party) ? 'ogrnip' : 'ogrn'), party.ogrn) : undefined;
  const party = (title: string, read: Read<Party>): ContractColumn[] => [
    {
      ...column(title, (contract) => read(contract)?.name),
      cell: (contract) => (
        <CaptionedCell caption={labelled(t('inn'), read(contract)?.inn)?.replace(' ', NBSP)}>
          {read(contract)?.name ?? '—'}
        </CaptionedCell>
      ),
    },
    ...inCsv(
      column(`${title}: ${t('inn')}`, (contract) => labelled(t('inn'), read(contract)?.inn)),
      column(`${title}: ${t('ogrn')}`, (contract) => registration(read(contract))),
    ),
  ];
  const opening = [
    column(t('number'), ({ number }) => labelled('№', number), 'code'),
    column(t('date'), ({ date }) => dottedDate(date), 'code'),
    ...party(t(`client.${kind}`), ({ client }) => client),
  ];
  if (kind === 'service')
    return [
      ...opening,
      column(t('service'), ({ service }) => service?.role && t(`services.${service.role}`)),
      column(t('rulesVersion'), ({ service }) => service?.rulesVersion, 'number'),
    ];

  const claim = [
    ...party(t('borrower'), ({ loan }) => loan?.borrower),
    column(t(`principal.${kind}`), ({ loan }) => loan?.principal, 'money'),
  ];
  const terms: ContractColumn[] = [
    {
      ...column(t('rate'), ({ loan }) => loan?.rate, 'number'),
      cell: ({ loan }) => loan && format.number(loan.rate, 2),
    },
    column(t('termMonths'), ({ loan }) => loan?.termMonths, 'number'),
    ...inCsv(
      column(t('loanNumber'), ({ loan }) => labelled('№', loan?.number)),
      column(t('issuedAt'), ({ loan }) => loan && dottedDate(loan.issuedAt)),
      column(t('loanAmount'), ({ loan }) => loan?.amount, 'money'),
      column(t('scheduleType'), ({ loan }) => loan && common(`scheduleType.${loan.scheduleType}`)),
      column(t('lateChargeRate'), ({ loan }) => loan?.lateChargeRate),
      column(t('purpose'), ({ loan }) => loan?.purpose),
      column(t('collateral'), ({ loan }) => loan?.collateral),
    ),
  ];
  if (kind === 'loan') return [...opening, ...claim, ...terms];
  return [
    ...opening,
    ...party(t('seller'), ({ assignment }) => assignment?.seller),
    ...claim,
    column(t('price'), ({ assignment }) => assignment?.price, 'money'),
    ...inCsv(
      column(t('interest'), ({ assignment }) => assignment?.interest, 'money'),
      column(t('soldNumber'), ({ assignment }) => labelled('№', assignment?.soldNumber)),
      ...terms,
    ),
  ];
}
