import { createContext, use } from 'react';
import { SPACING } from '@/constants/theme';

interface ScreenMetrics {
  /** The horizontal padding that centers the content column. */
  gutter: number;
  /** The height of the home indicator, or 0 where the tab bar already clears it. */
  bottomInset: number;
}

export const ScreenContext = createContext<ScreenMetrics>({ gutter: SPACING.lg, bottomInset: 0 });

export function useScreenMetrics(): ScreenMetrics {
  return use(ScreenContext);
}

/** The padding of a screen's scrolling content. The scroll view itself spans the whole screen. */
export function useContentStyle(): {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
} {
  const { gutter, bottomInset } = useScreenMetrics();
  return {
    paddingHorizontal: gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl + bottomInset,
  };
}

/** The number of screens that cover this one, up to `MAX_STACK_DEPTH`. */
export const StackDepthContext = createContext(0);

/** At this depth a screen unmounts its content. On the web the stack grows with every link. */
export const MAX_STACK_DEPTH = 10;
