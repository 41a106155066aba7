import { useWindowDimensions, type ViewStyle } from 'react-native';

const WIDE_WINDOW_WIDTH = 640;

const FILLING_STYLE: ViewStyle = { flexGrow: 1, minWidth: 110 };
const COMPACT_STYLE: ViewStyle = { minWidth: 132 };

/** The style of the buttons in a card's row: they fill a phone's width and are compact otherwise. */
export function useActionStyle(): ViewStyle {
  return useWindowDimensions().width < WIDE_WINDOW_WIDTH ? FILLING_STYLE : COMPACT_STYLE;
}
