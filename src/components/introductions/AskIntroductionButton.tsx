import Handshake from 'lucide-react-native/icons/handshake';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { AskIntroductionSheet, type IntroductionParties } from './AskIntroductionSheet';

type AskIntroductionButtonProps = IntroductionParties & Pick<ButtonProps, 'variant' | 'style'>;

export function AskIntroductionButton({
  target,
  introducers,
  ...buttonProps
}: AskIntroductionButtonProps): ReactNode {
  // The id, not a flag, because a list reuses this component for other companies.
  const [sheetTargetId, setSheetTargetId] = useState<string | null>(null);
  if (introducers.length === 0) return null;

  return (
    <>
      <Button
        label="Ask for introduction"
        icon={Handshake}
        variant="secondary"
        {...buttonProps}
        onPress={() => setSheetTargetId(target.id)}
      />
      <AskIntroductionSheet
        key={target.id}
        target={target}
        introducers={introducers}
        isOpen={sheetTargetId === target.id}
        onClose={() => setSheetTargetId(null)}
      />
    </>
  );
}
