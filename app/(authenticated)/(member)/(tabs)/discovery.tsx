import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function DiscoveryRoute(): ReactNode {
  return <Screen title="Discovery">{null}</Screen>;
}
