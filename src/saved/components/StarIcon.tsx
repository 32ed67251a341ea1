import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/ui/theme';

const STAR_PATH =
  'M12 2.8l2.75 6 6.55.75-4.86 4.46 1.3 6.47L12 17.24l-5.74 3.24 1.3-6.47L2.7 9.55l6.55-.75z';

/** Drawn, because Android's symbol font has no filled variants. */
export function StarIcon({ isFilled, size = 22 }: { isFilled: boolean; size?: number }) {
  const { saved, text } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? saved : 'none'}
        stroke={isFilled ? saved : text}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
