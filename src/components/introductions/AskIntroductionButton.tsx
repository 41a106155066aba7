import Handshake from 'lucide-react-native/icons/handshake';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { AskIntroductionSheet, type IntroductionParties } from './AskIntroductionSheet';

type AskIntroductionButtonProps = IntroductionParties &
  Partial<Pick<ButtonProps, 'label' | 'variant' | 'style'>>;

export function AskIntroductionButton({
  target,
  introducers,
  label = 'Ask for introduction',
  ...buttonProps
}: AskIntroductionButtonProps): ReactNode {
  // The id, not a flag, because a list reuses this component for other companies.
  const [sheetTargetId, setSheetTargetId] = useState<string | null>(null);
  if (introducers.length === 0) return null;

  return (
    <>
      <Button
        label={label}
        icon={Handshake}
        variant="secondary"
        {...buttonProps}
        onPress={() => setSheetTargetId(target.id)}
      />
      {sheetTargetId === target.id && (
        <AskIntroductionSheet
          target={target}
          introducers={introducers}
          onClose={() => setSheetTargetId(null)}
        />
      )}
    </>
  );
}
