import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Shows a spinner, while the results on screen are those of an earlier text. */
  isLoading?: boolean;
}

/** `label` is also the placeholder, unless one is given. */
export function SearchField({ isLoading, ...props }: SearchFieldProps): ReactNode {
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
          <>
            {isLoading && <Spinner />}
            <IconButton
              icon={X}
              label="Clear search"
              color="mutedText"
              onPress={() => props.onChangeText('')}
            />
          </>
        )
      }
      {...props}
    />
  );
}
