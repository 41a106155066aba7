import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MessagesRoute(): ReactNode {
  return <Screen title="Messages">{null}</Screen>;
}
