import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeScale, type TypeVariant } from '../../theme/measures';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';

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
  const palette = usePalette();
  return (
    <NativeText
      {...rest}
      style={[variants[variant], { color: palette[color] }, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
