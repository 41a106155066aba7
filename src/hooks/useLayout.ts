import { useWindowDimensions } from 'react-native';
import { SIZES } from '@/constants/theme';
import { getPlatform } from '@/platform/services';

interface Layout {
  /** True in the web build, at any window width. */
  isWeb: boolean;
  hasSidebar: boolean;
  hasRightPanel: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isWeb = getPlatform().kind === 'web';
  return {
    isWeb,
    hasSidebar: isWeb && width >= SIZES.sidebarBreakpoint,
    hasRightPanel: isWeb && width >= SIZES.rightPanelBreakpoint,
  };
}
