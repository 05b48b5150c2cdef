import type { Migration } from '../../core/formats/migration';

export const format6: Migration = {
  format: 6,
  passes: [],
};
