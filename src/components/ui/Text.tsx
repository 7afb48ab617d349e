import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeScale, type TypeVariant } from '../../theme/measures';
import type { ColorName } from '../../theme/palette';
import { themedStyles } from '../../theme/themedStyles';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <NativeText {...rest} style={[variants[variant], inks[color], style]} />
  );
}

const variants = StyleSheet.create(typeScale);
const useInks = themedStyles(palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, { color }]),
  ),
);
