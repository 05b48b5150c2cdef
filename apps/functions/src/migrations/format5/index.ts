import type { Migration } from '../../core/formats/migration';

export const format5: Migration = {
  format: 5,
  passes: [],
};
