import { createContext, use, type ReactNode } from 'react';

import { useIsLargeText } from './theme';
import { useIsCompactWidth } from './useIsCompactWidth';

const ShowsRowBadgesContext = createContext(true);

/** The list rows inside give their leading badge's room to the text, where room is short. */
export function DecorativeBadges({ children }: { children: ReactNode }) {
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  return (
    <ShowsRowBadgesContext value={!isCompact && !isLargeText}>{children}</ShowsRowBadgesContext>
  );
}

export function useShowsRowBadges(): boolean {
  return use(ShowsRowBadgesContext);
}
