import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';

export function TextCardsSkeleton() {
  return [0, 1, 2].map(index => (
    <Card key={index}>
      <Skeleton width="45%" height={20} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="60%" height={14} />
    </Card>
  ));
}
