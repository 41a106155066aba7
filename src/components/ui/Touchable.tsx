import { Link } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  /** Makes it a link to a route of the app. */
  href?: string;
  style?: StyleProp<ViewStyle>;
  /** Added while a pointer is over it or it is pressed. */
  activeStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.7 };

/** In a browser Space selects a control with one of these roles. `Pressable` does so only for buttons. */
const SELECTABLE_ROLES = ['checkbox', 'radio', 'tab'];

function getKeyboardProps({ role = 'button', disabled, onPress }: PressableProps): object {
  if (disabled || !SELECTABLE_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: GestureResponderEvent & { key?: string; repeat?: boolean }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** `Link` merges a child's `style` as an object, so the style is passed under another name. */
function StyledPressable({
  baseStyle,
  activeStyle,
  ...props
}: PressableProps & {
  baseStyle: StyleProp<ViewStyle>;
  activeStyle: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <Pressable
      role="button"
      {...getKeyboardProps(props)}
      {...props}
      style={({ pressed, hovered }) => [
        baseStyle,
        (hovered || pressed) && activeStyle,
        pressed && PRESSED_STYLE,
      ]}
    />
  );
}

/** The base of everything that can be pressed. */
export function Touchable({ href, style, activeStyle, ...props }: TouchableProps): ReactNode {
  const pressableProps = { ...props, baseStyle: style, activeStyle };
  if (!href || props.disabled) return <StyledPressable {...pressableProps} />;
  // `onPress` stays on the child. On `Link` it would replace the handler that prevents a page load.
  return (
    <Link href={href} asChild>
      <StyledPressable role="link" {...pressableProps} />
    </Link>
  );
}
