import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { hideSnackbar } from '@/store/snackbar';
import { IconButton } from './IconButton';
import { KeyboardAvoidingArea } from './keyboard';
import { SnackbarHost } from './SnackbarHost';
import { Row } from './Stack';
import { Text } from './Text';

const DIALOG_BREAKPOINT = 640;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** `list` gives a fixed height and no scroll view, for content that has its own virtualized list. */
  layout?: 'content' | 'list';
  children: ReactNode;
}

/** A bottom sheet on a narrow window and a dialog on a wide one. Back and Escape close it. */
export function Sheet(props: SheetProps): ReactNode {
  // A modal would otherwise stay on top of the screen that a notification or link opens.
  const isScreenFocused = useIsFocused();
  return props.isOpen && isScreenFocused && <OpenSheet {...props} />;
}

function OpenSheet({ title, onClose, layout = 'content', children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width >= DIALOG_BREAKPOINT;

  // An earlier snackbar would move into the sheet and cover its main button.
  useEffect(hideSnackbar, []);

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingArea
        coverableHeight={isDialog ? 0 : insets.bottom}
        style={[
          styles.overlay,
          isDialog && styles.centered,
          { paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            isDialog ? styles.dialog : { paddingBottom: insets.bottom },
            layout === 'list' && styles.fixedHeight,
          ]}
        >
          <Row gap="sm" style={styles.header}>
            <Text variant="heading" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {layout === 'list' ? (
            <View style={[styles.content, styles.list]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingArea>
      <SnackbarHost />
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dialog: { width: 480, marginBottom: SPACING.xl, borderRadius: RADII.sheet },
  fixedHeight: { height: 600 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  list: { flex: 1, paddingBottom: 0 },
}));
