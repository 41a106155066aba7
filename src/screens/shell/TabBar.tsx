import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge, getLabelWithCount } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NAVIGATION, type NavigationEntry } from '@/constants/navigation';
import { useBadgeCounts } from '@/hooks/useNavigationEntries';
import { createStyles } from '@/hooks/useTheme';

/** The entry of each route file in `(tabs)`, in order. */
export const TAB_ENTRIES: Record<string, NavigationEntry> = {
  index: NAVIGATION.home,
  network: NAVIGATION.network,
  discovery: NAVIGATION.discovery,
  messages: NAVIGATION.messages,
  menu: NAVIGATION.menu,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const badgeCounts = useBadgeCounts();
  const selectedName = state.routes[state.index]?.name;

  function openTab(name: string): void {
    // The event lets the selected tab's list scroll to the top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(TAB_ENTRIES).map(([name, entry]) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accentText' : 'mutedText';
        const badgeCount = entry.badge && badgeCounts[entry.badge];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={getLabelWithCount(entry.label, badgeCount)}
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            {entry === NAVIGATION.discovery ? (
              <View style={styles.raisedIcon}>
                <Icon icon={entry.icon} size={24} color="onAccent" />
              </View>
            ) : (
              <View>
                <Icon icon={entry.icon} size={24} color={color} />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
            )}
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {entry.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 6,
    outlineOffset: -2,
  },
  raisedIcon: {
    width: 56,
    height: 56,
    marginBottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 27,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.accentFill,
  },
  badge: { position: 'absolute', top: -5, left: 15 },
  label: { flexShrink: 0, fontSize: 11 },
}));
