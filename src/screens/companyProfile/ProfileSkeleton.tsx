import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { BANNER_HEIGHT } from './ProfileBanner';

export function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card isPadded={false}>
        <SkeletonBlock height={BANNER_HEIGHT} borderRadius={0} />
        <Column gap="md" style={{ padding: SPACING.lg }}>
          <SkeletonBlock width="55%" height={24} />
          <SkeletonBlock width="80%" height={14} />
          <SkeletonBlock height={SIZES.touchTarget} borderRadius={RADII.control} />
        </Column>
      </Card>
      <Card gap="md">
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="60%" height={14} />
      </Card>
    </Skeleton>
  );
}
