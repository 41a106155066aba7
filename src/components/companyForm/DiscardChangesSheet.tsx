import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before the screen is closed while `hasChanges`. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPreventedAction(data.action));

  function discardChanges(): void {
    setPreventedAction(null);
    if (preventedAction) navigation.dispatch(preventedAction);
  }

  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isOpen={preventedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setPreventedAction(null)}
    />
  );
}
