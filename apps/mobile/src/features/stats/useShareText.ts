import { useUnmaskedFormat } from '@lepta/ui';

const SMALLEST = 0.1;

/** A percentage to one decimal. Only a true zero reads 0%, and one with nothing behind it reads «—». */
export function useShareText(): (share: number | null | undefined) => string {
  const { percent } = useUnmaskedFormat();
  return (share) => {
    if (typeof share !== 'number') return '—';
    return share > 0 && share < SMALLEST / 2 ? `<${percent(SMALLEST)}` : percent(share, 1);
  };
}
