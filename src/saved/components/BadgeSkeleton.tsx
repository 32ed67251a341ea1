import { Skeleton } from '@/ui/Skeleton';

/** The loading state of a HeightBadge. */
export function BadgeSkeleton() {
  return <Skeleton width={62} height={30} radius={10} />;
}
