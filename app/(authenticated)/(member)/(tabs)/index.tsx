import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute(): ReactNode {
  return <Screen title="Home">{null}</Screen>;
}
