import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenScroll } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePermission, type DeviceFeature } from '@/hooks/usePermission';

interface PermissionGateProps {
  feature: DeviceFeature;
  graphic: ReactNode;
  /** The heading before the first prompt. */
  title: string;
  /** The heading after a refusal. */
  refusedTitle: string;
  /** Why the feature needs the permission. */
  message: string;
  /** Below the buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the permission is granted, and until then explains and asks for it. */
export function PermissionGate({
  feature,
  graphic,
  title,
  refusedTitle,
  message,
  footer,
  children,
}: PermissionGateProps): ReactNode {
  const { query, requestPermission, openSettings } = usePermission(feature);
  if (query.data === 'granted') return children;

  return (
    <ScreenScroll>
      <QueryView query={query} skeleton={null}>
        {(permission) => (
          <>
            {graphic}
            <Column gap="sm">
              <Text variant="title" headingLevel={2} isCentered>
                {permission === 'undetermined' ? title : refusedTitle}
              </Text>
              <Text color="mutedText" isCentered>
                {message}
              </Text>
            </Column>
            <Column gap="sm">
              {permission !== 'blocked' && (
                <Button
                  label={permission === 'denied' ? 'Ask me again' : 'Continue'}
                  size="large"
                  onPress={requestPermission}
                />
              )}
              {permission !== 'undetermined' && (
                <Button
                  label="Open settings"
                  size="large"
                  variant={permission === 'blocked' ? 'primary' : 'secondary'}
                  onPress={openSettings}
                />
              )}
            </Column>
            {footer}
          </>
        )}
      </QueryView>
    </ScreenScroll>
  );
}
