import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SetupRoute(): ReactNode {
  return <Screen title="Setup">{null}</Screen>;
}
