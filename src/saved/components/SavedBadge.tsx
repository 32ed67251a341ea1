import { IconBadge } from '@/ui/IconBadge';

import type { Subject } from '../subject';
import { StarIcon } from './StarIcon';

export function SavedBadge({ kind }: Pick<Subject, 'kind'>) {
  return (
    <IconBadge color="saved" icon={kind === 'buoy' ? 'buoy' : <StarIcon isFilled size={19} />} />
  );
}
