import {
  formatIdentifier,
  type Day,
  type Kopecks,
  type Language,
  type ScheduleType,
  type StaffRole,
  type WithdrawalFailure,
} from '@lepta/domain';
import type { commonStrings, Format, Translate } from '@lepta/ui';
import type { Wording } from '../auditTrail/actions';
import { roleNames } from '../staff/useRoleNames';

interface Fact<Value> {
  label: Wording;
  show: (value: Value, format: Format, language: Language, common: Translate<typeof commonStrings>) => string;
}

/** How each field of a record is named and written, in the order shown. */
export type Facts<Fields> = { [Key in keyof Fields]: Fact<Exclude<Fields[Key], undefined>> };

export const shownAs =
  <Value>(show: Fact<Value>['show']) =>
  (ru: string, en: string): Fact<Value> => ({ label: { ru, en }, show });

export const text = shownAs<string>((value) => value);
export const textOrNone = shownAs<string | null>((value) => value || '—');
export const scheduleType = shownAs<ScheduleType>((value, _format, _language, common) =>
  common(`scheduleType.${value}`),
);
export const failure = shownAs<WithdrawalFailure>((value, _format, _language, common) =>
  common(`withdrawalFailure.${value}`),
);
export const count = shownAs<number>((value, format) => format.number(value));
export const money = shownAs<Kopecks>((value, format) => format.money(value));
export const day = shownAs<Day | null>((value, format) => (value ? format.numericDay(value) : '—'));
export const contact = shownAs<string>((value) => formatIdentifier(value));
export const roles = shownAs<StaffRole[]>((value, _format, language) => roleNames(value, language) || '—');
