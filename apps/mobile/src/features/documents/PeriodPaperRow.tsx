import { FailureBanner, ListRow, Spinner, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { PeriodSheet } from '@/features/history/PeriodSheet';
import { documentStrings } from './strings';
import { usePaper } from './usePaper';

const PAPERS = {
  account: { kind: 'statement', icon: 'format-list-bulleted' },
  act: { kind: 'statement', icon: 'scale-balance' },
  months: { kind: 'months', icon: 'calendar-month-outline' },
} as const;

/** Asks for a period, and saves its paper. */
export function PeriodPaperRow({ name }: { name: keyof typeof PAPERS }): ReactNode {
  const t = useStrings(documentStrings);
  const [open, setOpen] = useState(false);
  const { mutate, isPending, error } = usePaper();
  const { kind, icon } = PAPERS[name];
  const title = t(`statements.${name}.title`);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        caption={t(`statements.${name}.hint`)}
        trailing={isPending ? <Spinner /> : undefined}
        onPress={() => setOpen(true)}
      />
      <FailureBanner error={error} />
      {open && (
        <PeriodSheet
          title={title}
          onClose={() => setOpen(false)}
          onPick={(period) => {
            setOpen(false);
            mutate({ kind, ...period });
          }}
        />
      )}
    </>
  );
}
