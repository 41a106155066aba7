import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { useUnsubscribe } from '@/hooks/useNotificationPreferences';

const PREFERENCES_HREF = '/settings/notifications';

/** Waits for a press, because mail scanners open every link of an email and run its scripts. */
export function UnsubscribeScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [isUnsubscribed, setIsUnsubscribed] = useState(false);
  const unsubscribe = useUnsubscribe();

  if (isUnsubscribed) {
    return (
      <AuthScreen
        title="You’re unsubscribed"
        subtitle="We won’t email you about unread messages, meetings or requests any more."
      >
        <Button
          label="Notification preferences"
          variant="secondary"
          size="large"
          href={PREFERENCES_HREF}
        />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      title="Unsubscribe from email"
      subtitle="Stop the emails about unread messages, meetings and requests. You’ll still see them in the app."
    >
      <Column gap="sm">
        {token ? (
          <Button
            label="Unsubscribe"
            size="large"
            isLoading={unsubscribe.isPending}
            onPress={() => unsubscribe.run(token, () => setIsUnsubscribed(true))}
          />
        ) : null}
        <Button label="Choose which emails I get" variant="ghost" href={PREFERENCES_HREF} />
      </Column>
    </AuthScreen>
  );
}
