import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { useColors } from '@/hooks/useTheme';
import { reloadPage } from '@/platform/reloadPage';

/**
 * Replaces the app after an error during rendering. On the web that can be a route that failed to
 * download, which only a reload requests again.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon={CircleAlert}
        title="This screen couldn’t be shown"
        message="Check your connection. Your messages and drafts are safe."
        action={{ label: 'Try again', onPress: reloadPage ?? (() => void retry()) }}
      />
    </Column>
  );
}
