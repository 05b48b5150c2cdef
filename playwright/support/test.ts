import { readFile } from 'node:fs/promises';
import { yearOf } from '@lepta/domain';
import { migrate } from '@lepta/functions';
import { expect, type Page } from '@playwright/test';
import { itemsSetAside } from '../../dev/driver/damage';
import { START, type Platform } from '../../dev/driver/platform';
import { DevClock } from '../../dev/stack/clock';
import { emulatorsLog } from '../../dev/stack/emulators';
import { livePlatform } from '../../dev/stack/livePlatform';
import { awaitFunctions } from '../../dev/stack/stack';
import { press } from './actions';
import { ports, type DeviceOptions, type Devices, type Who } from './devices';
import { stackTest } from './stackTest';

export { expect };

const serverErrors = async () =>
  (await readFile(emulatorsLog(ports), 'utf8'))
    .split('\n')
    .filter((line) => line.includes('"severity":"ERROR"') && !line.includes('Item set aside'));

const declareNothing = ({ store }: Platform, id: string) =>
  store.guarded(async (work) => {
    const wallet = await work.get('wallets', id);
    if (wallet)
      work.update('wallets', id, { declaredByYear: { [yearOf(work.today)]: 0, ...wallet.declaredByYear } });
  });

type Open = (who: Who, options?: DeviceOptions) => Promise<Page>;

interface Fixtures extends Pick<Devices, 'signIn' | 'enterCode'> {
  platform: Platform;
  /** An investor has answered the year's question about other platforms, unless `unasked`. */
  phone(who: Who, options?: DeviceOptions & { unasked?: boolean }): Promise<Page>;
  backoffice: Open;
  /** Presses a money action's button, types its code and closes the receipt. */
  confirmByCode(page: Page, button: string): Promise<void>;
}

/** Each test starts with an empty database, arranges its data through `platform`, and ends with the audit. */
export const test = stackTest.extend<Fixtures>({
  platform: [
    async ({ database: { connection, clear } }, provide) => {
      await clear();
      await new DevClock(connection.firestore).set(START);
      const platform = await livePlatform(connection);
      await migrate(platform.services);
      const logged = (await serverErrors()).length;
      await provide(platform);
      await awaitFunctions(ports);
      expect((await serverErrors()).slice(logged), "The functions' log").toEqual([]);
      await platform.backend.finishJobs();
      expect(await itemsSetAside(platform), 'Items set aside').toEqual([]);
      expect(await platform.backend.audit(), 'The audit').toEqual([]);
    },
    { auto: true },
  ],
  phone: ({ devices, platform }, provide) =>
    provide(async (who, { unasked, ...options } = {}) => {
      if (!unasked && who && typeof who === 'object' && 'id' in who)
        await declareNothing(platform, `${who.id}`);
      return devices.open('app', who, options);
    }),
  backoffice: ({ devices }, provide) => provide((who, options) => devices.open('backoffice', who, options)),
  signIn: ({ devices }, provide) => provide((page, who) => devices.signIn(page, who)),
  enterCode: ({ devices }, provide) => provide((page) => devices.enterCode(page)),
  confirmByCode: ({ enterCode }, provide) =>
    provide(async (page, button) => {
      await press(page, button);
      await enterCode(page);
      await press(page, 'Done');
    }),
});
