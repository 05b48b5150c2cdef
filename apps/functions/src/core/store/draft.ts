import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import type { DocumentData, DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { isIncrement, type Increments, type Write } from './connection';

/** Production enforces this limit per document and commit; the emulator does not. */
const MAX_TRANSFORMS = 500;

const countOf = (increments: Increments): number =>
  Object.values(increments).reduce((count: number, by) => count + (isIncrement(by) ? 1 : countOf(by)), 0);

function added(base: DocumentData, increments: Increments): DocumentData {
  // A spread copy is several times slower to add fields to, and a distribution makes a dozen for each holder.
  const sums: DocumentData = Object.assign({}, base);
  for (const [field, by] of Object.entries(increments)) {
    if (by === 0) continue;
    if (typeof by === 'number') {
      sums[field] = (base[field] ?? 0) + by;
      // Firestore stores NaN and 100.5 without complaint.
      if (!Number.isSafeInteger(sums[field])) assert.fail(`${field} would not be a whole number`);
    } else if (Array.isArray(by)) {
      sums[field] = [...(base[field] ?? []), ...by];
    } else {
      const nested = added(base[field] ?? {}, by);
      // Merging an empty map would erase the stored one.
      if (Object.keys(nested).length > 0) sums[field] = nested;
    }
  }
  return sums;
}

/** Such a list need not be sent whole. Firestore would drop an appended item that equals an earlier one. */
const gainsNewItem = (before: unknown, after: unknown): boolean =>
  Array.isArray(before) &&
  Array.isArray(after) &&
  after.length === before.length + 1 &&
  before.every((item, index) => item === after[index] && !isDeepStrictEqual(item, after.at(-1)));

/** One document within a unit of work: what was read, and all changes to it, folded into one write. */
export class Draft {
  private stored?: { data: DocumentData | null; lastUpdateTime?: Timestamp };
  private whole?: { kind: 'create' | 'set'; data: DocumentData } | { kind: 'delete'; data: null };
  private fields: DocumentData = {};
  private increments: Increments = {};
  private latest: DocumentData | null = null;
  private guarded = false;
  private presumed = false;

  constructor(
    readonly path: string,
    private readonly id: string,
  ) {}

  /** Whether `value` can be told without a read. */
  get known(): boolean {
    return this.stored !== undefined || this.whole !== undefined;
  }

  /** The document as it will stand after the commit. */
  get value(): DocumentData | null {
    const base = (this.whole ?? this.stored)?.data ?? null;
    return (this.latest ??=
      this.changedFields().length === 0
        ? base
        : added({ id: this.id, ...base, ...this.fields }, this.increments));
  }

  /** The document as it was read: null if there was none, undefined if it was not read. */
  get original(): DocumentData | null | undefined {
    return this.stored?.data;
  }

  observe(snapshot: DocumentSnapshot): void {
    this.stored ??= { data: snapshot.data() ?? null, lastUpdateTime: snapshot.updateTime };
  }

  presume(data: DocumentData): void {
    this.stored = { data };
    this.presumed = true;
  }

  /** Whether what was presumed is what is stored. If so, it now counts as read. */
  confirm(snapshot: DocumentSnapshot): boolean {
    if (!this.stored || !isDeepStrictEqual(snapshot.data(), this.stored.data)) return false;
    this.stored.lastUpdateTime = snapshot.updateTime;
    this.presumed = false;
    return true;
  }

  replace(whole: NonNullable<Draft['whole']>): void {
    this.latest = null;
    this.whole = whole;
    this.fields = {};
    this.increments = {};
  }

  update(fields: DocumentData): void {
    this.latest = null;
    Object.assign(this.fields, fields);
    for (const field of Object.keys(fields)) delete this.increments[field];
  }

  add(increments: Increments): void {
    this.latest = null;
    this.increments = added(this.increments, increments);
  }

  guard(): void {
    assert(this.stored, `${this.path} was not read`);
    this.guarded = true;
  }

  /** A document that was read is written on condition that it has not changed since. */
  toWrite(): Write | null {
    const { path, stored, whole, fields, increments } = this;
    if (this.presumed) assert.fail(`${path} was presumed, and never read`);
    const changed = this.changedFields();
    if (!whole && changed.length === 0) return this.guarded ? this.emptyWrite() : null;

    if (!this.known) {
      assert(countOf(increments) <= MAX_TRANSFORMS, `${path} has too many increments`);
      return Object.keys(fields).length > 0
        ? { path, kind: 'update', data: fields, increments }
        : { path, kind: 'merge', data: { id: this.id }, increments };
    }

    const { value } = this;
    const lastUpdateTime = stored?.lastUpdateTime;
    if (!value) return { path, kind: 'delete', lastUpdateTime };
    if (whole?.kind === 'create' || stored?.data === null) return { path, kind: 'create', data: value };
    if (!stored) return { path, kind: 'set', data: value };
    if (whole) return { path, kind: 'update', data: value, increments: {}, lastUpdateTime };

    const write: Write = { path, kind: 'update', data: {}, increments: {}, lastUpdateTime };
    for (const field of changed) {
      if (gainsNewItem(stored.data[field], value[field])) write.increments[field] = value[field].slice(-1);
      // Additions that cancel out leave a missing field out of `value`.
      else write.data[field] = field in value ? value[field] : increments[field];
    }
    return write;
  }

  /** It changes nothing, and is sent for its precondition. */
  private emptyWrite(): Write {
    const { path, id, stored } = this;
    return stored?.data
      ? { path, kind: 'update', data: { id }, increments: {}, lastUpdateTime: stored.lastUpdateTime }
      : { path, kind: 'delete', mustBeAbsent: true };
  }

  private changedFields(): string[] {
    return [...Object.keys(this.fields), ...Object.keys(this.increments)];
  }
}
