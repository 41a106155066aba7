import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** `label` is also the placeholder, unless one is given. */
export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="mutedText"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
