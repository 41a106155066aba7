import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { filterOptions, type SearchOption } from '@/lib/searchText';
import { Icon } from './Icon';
import { ListRow } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A longer list gets a search field. */
const MAX_UNSEARCHED_OPTION_COUNT = 8;

export interface SelectOption<Value extends string> extends SearchOption {
  value: Value;
}

interface OptionListProps<Value extends string> {
  title: string;
  options: SelectOption<Value>[];
  value: Value | '';
  onChange(value: Value): void;
}

function OptionRow({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={label}
      trailing={isSelected && <Icon icon={Check} color="accentText" />}
      onPress={onPress}
    />
  );
}

function OptionList<Value extends string>({
  title,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const { hasSidebar } = useLayout();

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <View role="radiogroup" aria-label={title} style={styles.fullWidth}>
        {options.map(renderOption)}
      </View>
    );
  }

  const matches = filterOptions(options, query);
  return (
    <>
      <SearchField
        label="Search the list"
        // On a phone the keyboard would cover most of the list.
        autoFocus={hasSidebar}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query !== '' && matches[0] && onChange(matches[0].value)}
      />
      <View role="radiogroup" aria-label={title} style={[styles.fullWidth, styles.list]}>
        <FlashList
          key={query}
          data={matches}
          extraData={value}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <Text color="mutedText" isCentered style={styles.empty}>
              Nothing matches “{query.trim()}”.
            </Text>
          }
        />
      </View>
    </>
  );
}

/** Chooses one of `options`, and closes on the choice. */
export function SelectSheet<Value extends string>({
  isOpen,
  onClose,
  onChange,
  ...props
}: OptionListProps<Value> & { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet
      title={props.title}
      isOpen={isOpen}
      onClose={onClose}
      layout={props.options.length > MAX_UNSEARCHED_OPTION_COUNT ? 'list' : 'content'}
    >
      <OptionList
        {...props}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg },
  list: { flex: 1, marginTop: -SPACING.sm },
  empty: { padding: SPACING.xl },
});
