import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError, hasErrorCode } from '@/api/errors';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <View style={styles.iconTile}>
        <Icon icon={icon} size={28} color="accentText" />
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" headingLevel={2} isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="mutedText" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed')) {
    return (
      <EmptyState
        icon={SearchX}
        title="Not available"
        message="It may have been removed, or the link is incomplete."
        action={{ label: 'Go to Home', href: '/', variant: 'secondary' }}
      />
    );
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'offline') ? WifiOff : CircleAlert}
      title="Couldn’t load this"
      message={describeError(error)}
      action={{ label: 'Try again', variant: 'secondary', onPress: () => onRetry() }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: 48 },
  iconTile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentTint,
  },
  text: { width: '100%', maxWidth: 360 },
}));
