import { createContext, use, useLayoutEffect } from 'react';

export type PreviewState = 'loading' | 'current' | 'outdated';

export const PreviewStateContext = createContext<(state: PreviewState) => void>(() => {});

/** Tells the dialog around a preview how its data stands. The dialog is confirmed only on a current one. */
export function useReportPreview(state: PreviewState): void {
  const report = use(PreviewStateContext);
  useLayoutEffect(() => {
    report(state);
    return () => report('current');
  }, [report, state]);
}
