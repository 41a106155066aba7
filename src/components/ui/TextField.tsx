import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { createStyles, useColors, useIsDarkTheme } from '@/hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps, FieldProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  labelAccessory,
  isLabelHidden,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDarkTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      labelAccessory={labelAccessory}
      isLabelHidden={isLabelHidden}
    >
      <View
        style={[
          styles.box,
          icon && styles.boxWithIcon,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCorrect={!secureTextEntry}
          spellCheck={!secureTextEntry}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="mutedText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  boxWithIcon: { paddingLeft: SPACING.md },
  focused: {
    borderColor: colors.accentText,
    outlineColor: colors.accentText,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  // The box shows the focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    fontFamily: FONTS.body,
    fontSize: 16,
    color: colors.primaryText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
