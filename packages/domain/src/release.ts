/** The number of the stored format that this code reads and writes. */
export const FORMAT = 6;

/** The oldest version of the apps that this server serves. */
export const OLDEST_APP = '0.2.0';

/** `release/current`: public, and written by the migration. */
export interface Release {
  id: string;
  format: number;
  /** True from the start of the first migration to the end of the last. */
  upgrading: boolean;
  oldestApp: string;
}

/** Compares versions such as `0.10.2`, number by number. */
export function isOlderVersion(version: string, than: string): boolean {
  const ours = version.split('.').map(Number);
  const gaps = than.split('.').map((number, index) => Number(number) - (ours[index] ?? 0));
  return (gaps.find((gap) => gap !== 0) ?? 0) > 0;
}

export type AppBlock = 'outdated' | 'upgrading';

/** Why an app of this version cannot work with the server just now, if so. */
export function appBlock({ format, upgrading, oldestApp }: Release, appVersion: string): AppBlock | null {
  if (isOlderVersion(appVersion, oldestApp)) return 'outdated';
  return upgrading || format < FORMAT ? 'upgrading' : null;
}
