import { useIsLargeText } from './theme';
import { useIsCompactWidth } from './useIsCompactWidth';

/** True when a line holds little text: on a narrow phone, or at a large text size. */
export function useIsSpaceLimited(): boolean {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactWidth();
  return isLargeText || isCompact;
}
