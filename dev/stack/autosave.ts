import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { stripVTControlCharacters } from 'node:util';
import { SECOND } from '@lepta/domain';
import type { Connection } from '@lepta/functions';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { Ports } from './addresses';
import { emulatorsLog } from './emulators';
import { onStop } from './lifetime';
import { save } from './savedData';

/** What changes with no command. To listen to the whole database would slow every commit. */
const watchedQueries = (firestore: Firestore): Query[] => [
  firestore.collection('jobs').where('status', '==', 'pending'),
  ...['dev', 'devBankLines', 'preferences', 'autoInvestSettings'].map((name) => firestore.collection(name)),
];

/** How the CLI marks what a function has logged. Every command logs when it is done. */
const FUNCTION_OUTPUT = /^>/m;

/** A save writes the whole database, so the pause after one is this many times as long as it took. */
const PAUSE_RATIO = 3;

/** Saves the data soon after it changes. */
export class Autosave {
  /** For this process to write through, so that its changes are noticed. */
  readonly connection: Connection;
  private changed = false;
  private logRead = 0;
  private pausedUntil = 0;

  constructor(
    inner: Connection,
    private readonly ports: Ports,
    private readonly dataFolder: string,
  ) {
    this.connection = {
      ...inner,
      commit: (writes) => inner.commit(writes).then(this.noteChange),
      transact: (decide) => inner.transact(decide).then(this.noteChange),
    };
  }

  /** Resolves once the data as it stands is saved. */
  async start(): Promise<void> {
    for (const query of watchedQueries(this.connection.firestore)) onStop(query.onSnapshot(this.noteChange));
    this.noteChange();
    await this.saveChanges();

    let saving: Promise<unknown> | null = null;
    const timer = setInterval(() => {
      saving ??= this.saveChanges().finally(() => (saving = null));
    }, SECOND);
    onStop(() => {
      clearInterval(timer);
      return saving;
    });
  }

  private readonly noteChange = (): void => {
    this.changed = true;
  };

  private async saveChanges(): Promise<void> {
    const logged = await buffer(createReadStream(emulatorsLog(this.ports), { start: this.logRead }));
    this.logRead += logged.length;
    if (FUNCTION_OUTPUT.test(stripVTControlCharacters(logged.toString()))) this.noteChange();

    const began = Date.now();
    if (!this.changed || began < this.pausedUntil) return;
    this.changed = false;
    try {
      await save(this.ports, this.dataFolder);
    } catch (error) {
      console.error('The data could not be saved:', error);
      this.noteChange();
    }
    this.pausedUntil = Date.now() + PAUSE_RATIO * (Date.now() - began);
  }
}
