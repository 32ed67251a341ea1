import { createContext, use, type ReactNode } from 'react';

import { useIsSpaceLimited } from './useIsSpaceLimited';

const ShowsRowBadgesContext = createContext(true);

/** The list rows inside give their leading badge's room to the text, where room is short. */
export function DecorativeBadges({ children }: { children: ReactNode }) {
  const isSpaceLimited = useIsSpaceLimited();
  return <ShowsRowBadgesContext value={!isSpaceLimited}>{children}</ShowsRowBadgesContext>;
}

export function useShowsRowBadges(): boolean {
  return use(ShowsRowBadgesContext);
}
