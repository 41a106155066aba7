import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { useColors } from '@/hooks/useTheme';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon={CircleAlert}
        title="This screen couldn’t be shown"
        message="Your messages and drafts are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Column>
  );
}
