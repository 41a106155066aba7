import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmButton, type Confirmation } from '@/components/ui/ConfirmButton';
import { useLinkAction, type LinkAction } from '@/hooks/useLinks';

interface LinkActionButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  action: LinkAction;
  linkId: string;
  companyName: string;
}

const LABELS: Record<LinkAction, string> = {
  accept: 'Accept',
  decline: 'Decline',
  cancel: 'Cancel request',
  unlink: 'Unlink',
};

function getConfirmation(action: Exclude<LinkAction, 'accept'>, companyName: string): Confirmation {
  switch (action) {
    case 'decline':
      return {
        title: 'Decline this request?',
        message: `${companyName} can ask again in 30 days. You can send them a request at any time.`,
        confirmLabel: 'Decline request',
      };
    case 'cancel':
      return {
        title: 'Cancel this request?',
        message: `${companyName} will no longer see it. You can send another at any time.`,
        confirmLabel: 'Cancel request',
        cancelLabel: 'Keep request',
      };
    case 'unlink':
      return {
        title: `Unlink from ${companyName}?`,
        message: 'You’ll stop seeing each other’s articles on Home. Your conversation stays.',
        confirmLabel: 'Unlink',
      };
  }
}

/** Accepts a link at once, or declines, cancels or ends it after a confirmation. */
export function LinkActionButton({
  action,
  linkId,
  companyName,
  ...buttonProps
}: LinkActionButtonProps): ReactNode {
  const mutation = useLinkAction(action);
  const label = LABELS[action];
  if (action === 'accept') {
    return (
      <Button
        {...buttonProps}
        label={label}
        isLoading={mutation.isPending}
        onPress={() => mutation.run(linkId)}
      />
    );
  }
  return (
    <ConfirmButton
      {...buttonProps}
      label={label}
      confirmation={getConfirmation(action, companyName)}
      mutation={mutation}
      subjectId={linkId}
    />
  );
}
