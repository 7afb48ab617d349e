import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './doubleTap';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped in quick succession, such as + and −. */
  repeats?: boolean;
  ref?: Ref<View>;
  children?: ReactNode;
}

/**
 * The base of every control: a button that shows when it is pressed or disabled, and
 * ignores the second tap of a double tap.
 */
export function Touchable(props: TouchableProps) {
  const { style, disabled, repeats, onPress, ...rest } = props;
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={event => isSecondTap(event, repeats) || onPress?.(event)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
