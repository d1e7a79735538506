import { Skeleton } from '@/components/common/Skeleton';
import { radii } from '@/theme';

export function FormatListSkeleton() {
  return Array.from({ length: 4 }, (_, index) => (
    <Skeleton key={index} height={118} radius={radii.card} />
  ));
}
