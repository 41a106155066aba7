import type { ReactNode } from 'react';
import { COVER_ASPECT_RATIO } from '@/components/articles/ArticleCover';
import { ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { RADII } from '@/constants/theme';

/** The loading state of Article Detail, in the layout of `ArticleView`. */
export function ArticleSkeleton(): ReactNode {
  return (
    <ScreenScroll>
      <Skeleton>
        <Column gap="lg">
          <SkeletonBlock aspectRatio={COVER_ASPECT_RATIO} borderRadius={RADII.card} />
          <SkeletonBlock width="75%" height={28} />
          <Row gap="md">
            <SkeletonBlock width={42} height={42} borderRadius={11} />
            <SkeletonBlock width="40%" height={14} />
          </Row>
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="60%" height={14} />
        </Column>
      </Skeleton>
    </ScreenScroll>
  );
}
