import { useState, type ReactNode } from 'react';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { NoteSheet } from '@/components/links/NoteSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAcceptIntroduction, type Introduction } from '@/hooks/useIntroductions';

interface IntroduceButtonProps extends Pick<ButtonProps, 'style'> {
  introduction: Introduction;
}

/** In a list, pass the introduction's id as `key`, since a recycled row would keep the open sheet. */
export function IntroduceButton({ introduction, style }: IntroduceButtonProps): ReactNode {
  const { id, requester, introducer, target } = introduction;
  const [isOpen, setIsOpen] = useState(false);
  const acceptIntroduction = useAcceptIntroduction(id);

  return (
    <>
      <Button label="Introduce" style={style} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NoteSheet
          title={`Introduce ${requester.name}`}
          draftKey={`introductionAnswer:${id}`}
          field={{
            name: 'note',
            label: 'Your words (optional)',
            placeholder: 'Say how you know them, and why the two should talk.',
            hint: 'Both companies can read this.',
            limits: FIELD_LIMITS.AcceptIntroductionRequest.note,
          }}
          submitLabel="Send introduction"
          onSubmit={(note) => acceptIntroduction.runAsync({ note })}
          onClose={() => setIsOpen(false)}
        >
          <Text color="secondaryText">
            {target.name} gets their link request, marked “Introduced by {introducer.name}”.
          </Text>
        </NoteSheet>
      )}
    </>
  );
}
