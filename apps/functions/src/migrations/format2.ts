import { overEach, type Migration } from '../core/formats/migration';

export const format2: Migration = {
  format: 2,
  passes: [
    // Any investor reads a loan. The reason for its default stays in the collection notes, for its holders.
    overEach('loans', (work, { id, servicing }) => {
      if (!servicing || !('defaultReason' in servicing)) return;
      const { defaultReason, ...rest } = servicing;
      work.update('loans', id, { servicing: { ...rest, defaultPosted: defaultReason !== null } });
    }),
  ],
};
