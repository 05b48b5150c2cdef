import type { RegisterPart } from '@lepta/domain';
import { bytesOf } from '../../components/download';

/** Half of what a spreadsheet opens. */
const ROWS_A_FILE = 500_000;
const CARRIAGE_RETURN = 13;

/** Joins the server's parts into files, each with one heading, and gives each as soon as it is full. */
export async function* registerFiles(
  partAfter: (after: string | null) => Promise<RegisterPart>,
): AsyncGenerator<File> {
  let [pieces, rows, number]: [BlobPart[], number, number] = [[], 0, 1];
  let after: string | null = null;
  do {
    const part: RegisterPart = await partAfter(after);
    const bytes = bytesOf(part.base64);
    if (pieces.length === 0) pieces.push(bytes);
    else if (part.rows > 0) pieces.push(bytes.subarray(bytes.indexOf(CARRIAGE_RETURN)));
    rows += part.rows;
    after = part.next;
    if (after && rows < ROWS_A_FILE) continue;

    const isWhole = !after && number === 1;
    yield new File(pieces, isWhole ? part.fileName : part.fileName.replace('.csv', `-part-${number}.csv`));
    [pieces, rows, number] = [[], 0, number + 1];
  } while (after);
}
