import type { ComponentProps, ReactNode } from 'react';
import { hrefOf, useGo, type Place } from '../navigation/routes';

/** A real link, so it can also be copied or opened in a new tab. */
export function Link({ to, className = 'link', ...props }: { to: Place } & ComponentProps<'a'>): ReactNode {
  const go = useGo();
  return (
    <a
      {...props}
      className={className}
      href={hrefOf(to)}
      onClick={(event) => {
        if (event.metaKey || event.ctrlKey || event.shiftKey) return;
        event.preventDefault();
        go(to);
      }}
    />
  );
}
