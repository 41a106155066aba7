import type { ReactNode } from 'react';
import { BrandMark } from '@/components/ui/Brand';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';

export function LoadingScreen(): ReactNode {
  return (
    <Column isFlexible gap="xl" align="center" justify="center">
      <BrandMark size={64} />
      <Spinner />
    </Column>
  );
}
