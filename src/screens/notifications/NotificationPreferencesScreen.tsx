import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from '@/hooks/useNotificationPreferences';
import { CATEGORIES } from './categories';
import { PushNotice } from './PushNotice';

type Channel = Schemas['NotificationChannel'];

const CHANNEL_OPTIONS = [
  { value: 'in_app', label: 'In the app' },
  { value: 'push', label: 'Push' },
  { value: 'email', label: 'Email' },
] as const;

const CHANNEL_FOOTERS: Record<Channel, string> = {
  in_app: 'Shown in Notifications. A message appears there only when it is addressed to you.',
  push: 'Sent at once to each phone where you’re signed in and have allowed it.',
  email: 'Sent when something is still unread after 15 minutes, at most once an hour.',
};

function PreferenceRow({
  preference,
}: {
  preference: Schemas['NotificationPreference'];
}): ReactNode {
  const updatePreference = useUpdateNotificationPreference();
  const [requestedValue, setRequestedValue] = useState(preference.isEnabled);

  function savePreference(isEnabled: boolean): void {
    if (updatePreference.isPending) return;
    setRequestedValue(isEnabled);
    updatePreference.run({ ...preference, isEnabled });
  }

  return (
    <SwitchRow
      {...CATEGORIES[preference.category]}
      value={updatePreference.isPending ? requestedValue : preference.isEnabled}
      onChange={savePreference}
    />
  );
}

function ChannelPreferences({
  preferences,
  isPushAvailable,
}: Schemas['NotificationPreferences']): ReactNode {
  const [channel, setChannel] = useState<Channel>('in_app');
  const options = CHANNEL_OPTIONS.filter(({ value }) => value !== 'push' || isPushAvailable);
  return (
    <Column gap="lg">
      <SegmentedControl<Channel>
        label="Channel"
        options={options}
        value={channel}
        onChange={setChannel}
      />
      {channel === 'push' && <PushNotice />}
      {channel === 'email' && <VerificationNotice />}
      <RowGroup key={channel} footer={CHANNEL_FOOTERS[channel]}>
        {preferences
          .filter((preference) => preference.channel === channel)
          .map((preference) => (
            <PreferenceRow key={preference.category} preference={preference} />
          ))}
      </RowGroup>
    </Column>
  );
}

export function NotificationPreferencesScreen(): ReactNode {
  const query = useNotificationPreferences();
  return (
    <Screen title="Notification preferences" backHref="/settings">
      <ScreenScroll>
        <QueryView query={query}>{(data) => <ChannelPreferences {...data} />}</QueryView>
      </ScreenScroll>
    </Screen>
  );
}
