import type { Migration } from '../../core/formats/migration';

export const format4: Migration = {
  format: 4,
  passes: [],
};
