import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { ChipButton } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useTagSuggestions } from '@/hooks/useCompanyEditing';
import { hasTag, mergeTags, TAG_SEPARATOR_PATTERN, validateTags } from '@/lib/tags';
import type { CompanyFormValues } from './companyFormValues';

interface TagFieldProps {
  control: Control<CompanyFormValues>;
  name: 'offerings' | 'needs';
  label: string;
  placeholder: string;
}

export function TagField({ control, name, label, placeholder }: TagFieldProps): ReactNode {
  const limits = FIELD_LIMITS.CreateCompanyRequest[name];
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: ({ tags, text }) => validateTags(mergeTags(tags, text), limits) },
  });
  const { tags, text } = value;
  const suggestions = useTagSuggestions(text).filter((suggestion) => !hasTag(tags, suggestion));

  /** Text that would exceed a limit stays in the input, beside its message. */
  function addTags(addedText: string): void {
    const mergedTags = mergeTags(tags, addedText);
    onChange(
      validateTags(mergedTags, limits) ? { tags, text: addedText } : { tags: mergedTags, text: '' },
    );
  }

  function changeText(changedText: string): void {
    if (TAG_SEPARATOR_PATTERN.test(changedText)) addTags(changedText);
    else onChange({ tags, text: changedText });
  }

  return (
    <Field
      label={label}
      error={validateTags(mergeTags(tags, text), limits) ?? fieldState.error?.message}
      labelAccessory={
        <Text variant="caption" color="mutedText">
          {tags.length} / {limits.maxItems}
        </Text>
      }
    >
      {tags.length > 0 && (
        <Row wraps style={styles.chips}>
          {tags.map((tag) => (
            <ChipButton
              key={tag}
              label={tag}
              aria-label={`Remove ${tag}`}
              trailingIcon={X}
              onPress={() => onChange({ tags: tags.filter((other) => other !== tag), text })}
            />
          ))}
        </Row>
      )}
      <TextField
        ref={ref}
        label={label}
        isLabelHidden
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        returnKeyType="done"
        blurOnSubmit={text === ''}
        onSubmitEditing={() => addTags(text)}
        trailing={
          text.trim() !== '' && (
            <IconButton
              icon={Plus}
              label={`Add to ${label}`}
              color="accentText"
              onPress={() => addTags(text)}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((suggestion) => (
            <ChipButton
              key={suggestion}
              label={suggestion}
              aria-label={`Add ${suggestion}`}
              icon={Plus}
              onPress={() => addTags(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm } });
