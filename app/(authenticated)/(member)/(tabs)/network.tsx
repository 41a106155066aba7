import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function NetworkRoute(): ReactNode {
  return <Screen title="Network">{null}</Screen>;
}
