import { DAY, ENTRIES_WORTH_ARCHIVING } from '@lepta/domain';
import type { Actor, Platform } from '../../dev/driver/platform';

/** Fills a summary with the zeros that repaid borrowers leave, so that it is long enough to be archived. */
export const lengthen = ({ store }: Platform, { id }: Actor) =>
  store.guarded(async (work) => {
    const { principalByBusiness } = await work.need('summaries', id);
    const repaid = Array.from({ length: ENTRIES_WORTH_ARCHIVING }, (_, index) => [`repaid${index}`, 0]);
    work.update('summaries', id, {
      principalByBusiness: { ...principalByBusiness, ...Object.fromEntries(repaid) },
    });
  });

/** The night after the investor's money moved. */
export async function archiveTonight(platform: Platform, investor: Actor) {
  await lengthen(platform, investor);
  platform.now += DAY;
  await platform.sweep('auditNightly');
  return platform.store.need('summaryArchives', investor.id);
}
