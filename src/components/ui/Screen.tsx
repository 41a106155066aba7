import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './keyboard';
import { OfflineBanner } from './OfflineBanner';
import { PageTitle } from './PageTitle';
import {
  MAX_STACK_DEPTH,
  ScreenContext,
  StackDepthContext,
  useContentStyle,
} from './ScreenContext';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenProps {
  /** The heading and the page title. */
  title: string;
  /** Replaces the heading, such as with a logo and a name. */
  titleContent?: ReactNode;
  /** Shows Back, which opens this route when there is no history. */
  backHref?: string;
  /** Marks a destination of the sidebar, which needs no Back while the sidebar is shown. */
  isInSidebar?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Fixed below the header, such as tabs or a search field. */
  toolbar?: ReactNode;
  width?: keyof typeof COLUMN_WIDTHS;
  hasTabBar?: boolean;
  children: ReactNode;
}

const COLUMN_WIDTHS = {
  form: SIZES.formColumn,
  content: SIZES.contentColumn,
  contentWithPanel: SIZES.contentColumn + SPACING.xl + SIZES.rightPanel,
  wide: SIZES.wideColumn,
  full: Infinity,
};

/** Returns to the previous screen, or opens `fallbackHref` after a deep link or a reload. */
export function goBack(fallbackHref: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** The frame of every screen: safe areas, header, page title, Offline banner and content column. */
export function Screen({
  title,
  titleContent,
  backHref,
  isInSidebar,
  actions,
  toolbar,
  width = 'content',
  hasTabBar,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const windowWidth = useWindowDimensions().width;
  const [screenWidth, setScreenWidth] = useState(windowWidth - (hasSidebar ? SIZES.sidebar : 0));

  const gutter = Math.max(
    hasSidebar ? SPACING.xl : SPACING.lg,
    (screenWidth - COLUMN_WIDTHS[width]) / 2,
  );
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const metrics = useMemo(() => ({ gutter, bottomInset }), [gutter, bottomInset]);
  const hasBack = backHref !== undefined && !(isInSidebar && hasSidebar);

  if (use(StackDepthContext) === MAX_STACK_DEPTH) return null;

  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top }]}
      // A screen that is covered by another one measures 0 on the web.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setScreenWidth(layout.width)}
    >
      <PageTitle title={title} />
      <Row
        gap="xs"
        style={[styles.header, hasSidebar && styles.tallHeader, { paddingHorizontal: gutter }]}
      >
        {hasBack && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            color="primaryText"
            onPress={() => goBack(backHref)}
            style={styles.back}
          />
        )}
        <Column isFlexible>
          {titleContent ?? (
            <Text
              variant={hasBack ? 'heading' : 'title'}
              headingLevel={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          )}
        </Column>
        {Boolean(actions) && (
          <Row gap={hasSidebar ? 'sm' : undefined} style={!hasSidebar && styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      <OfflineBanner />
      {Boolean(toolbar) && (
        <Column gap="sm" style={{ paddingHorizontal: gutter, paddingTop: SPACING.sm }}>
          {toolbar}
        </Column>
      )}
      <ScreenContext value={metrics}>
        <View style={styles.body}>{children}</View>
      </ScreenContext>
    </View>
  );
}

/** The scrolling content of a `Screen` that is not a list. It keeps the focused input visible. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <KeyboardScrollView
      {...props}
      contentContainerStyle={[useContentStyle(), { gap: SPACING.xl }, contentContainerStyle]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, borderBottomWidth: 1, borderColor: colors.border },
  tallHeader: { minHeight: 68 },
  // The icons, not their touch targets, align with the content column.
  back: { marginLeft: -10 },
  actions: { marginRight: -SPACING.sm },
  body: { flex: 1 },
}));
