import {
  csvRubles,
  loanQueue,
  refuse,
  sum,
  toCsv,
  type IssuedLoan,
  type Party,
  type Position,
} from '@lepta/domain';
import pMap from 'p-map';
import { inChunks } from '../core/jobs/chunks';
import type { Store } from '../core/store/store';
import { contractNumber } from '../papers/contracts';
import type { Wording } from '../papers/paper';
import { loadParties, readParty } from '../papers/parties';

const FIELDS = [
  'id',
  'investorId',
  'status',
  'source',
  'purchasedAt',
  'lo',
  'hi',
  'principalOutstanding',
] as const;
const LENDERS_A_READ = 500;
const READS_AT_ONCE = 4;

type Holding = Pick<Position, (typeof FIELDS)[number]>;

/** The claims as of the loan's last step. While a step is on its way to them, they would not add up. */
async function readHoldings(store: Store, loan: IssuedLoan): Promise<Holding[]> {
  const queue = await store.get('jobQueues', loanQueue(loan.id));
  if (queue?.pending?.length) refuse({ reason: 'holders-being-updated' });
  const positions = store.collection('positions').where('loanId', '==', loan.id);
  const all = (await store.list(positions.select(...FIELDS))) as Holding[];
  const { servicing } = await store.need('loans', loan.id);
  if (servicing?.steps !== loan.servicing.steps) refuse({ reason: 'holders-being-updated' });
  return all.filter(({ status }) => status !== 'sold');
}

async function withLenders(store: Store, holdings: Holding[]): Promise<(Holding & Party)[]> {
  const work = store.scratch();
  await loadParties(
    work,
    holdings.map(({ investorId }) => investorId),
  );
  return Promise.all(
    holdings.map(async (each) => ({ ...each, ...(await readParty(work, each.investorId)) })),
  );
}

/** A CSV with a row for each claim on a loan. Its total is the loan's principal. */
export async function lendersRegister(store: Store, words: Wording, loan: IssuedLoan): Promise<string> {
  const { say, date } = words;
  const chunks = inChunks(await readHoldings(store, loan), LENDERS_A_READ);
  const named = await pMap(chunks, (chunk) => withLenders(store, chunk), { concurrency: READS_AT_ONCE });
  const { compare } = new Intl.Collator('ru');
  const claims = named.flat().sort((one, other) => compare(one.name, other.name) || one.lo - other.lo);
  const rest = loan.principalOutstanding - sum(claims.map((claim) => claim.principalOutstanding));
  const sumRow = (label: string, amount: number): string[] => [
    '',
    label,
    '',
    '',
    '',
    '',
    '',
    csvRubles(amount),
  ];

  return toCsv([
    [
      '№',
      say('Займодавец', 'Lender'),
      say('ИНН', 'INN'),
      say('ОГРН', 'OGRN'),
      say('Договор', 'Contract'),
      say('Дата договора', 'Contract date'),
      say('Доля в займе, %', 'Share of the loan, %'),
      say('Остаток основного долга, ₽', 'Principal outstanding, ₽'),
    ],
    // A spreadsheet would take bare digits for a number, and drop a leading zero or round them.
    ...claims.map((claim, index) => [
      index + 1,
      claim.name,
      `${say('ИНН', 'INN')} ${claim.inn}`,
      claim.ogrn && `${say('ОГРН', 'OGRN')} ${claim.ogrn}`,
      `${claim.source === 'secondary' ? say('Уступка', 'Assignment') : say('Заём', 'Loan')} № ${contractNumber(claim.id)}`,
      date(claim.purchasedAt),
      Number((((claim.hi - claim.lo) * 100) / loan.amount).toFixed(6)),
      csvRubles(claim.principalOutstanding),
    ]),
    ...(rest === 0
      ? []
      : [
          sumRow(
            say(
              'Покрыто оператором или ещё не распределено',
              'Covered by the operator, or not yet shared out',
            ),
            rest,
          ),
        ]),
    sumRow(say('Итого', 'Total'), loan.principalOutstanding),
  ]);
}
