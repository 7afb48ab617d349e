import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFamily, radius, size, typeScale } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette, useScheme } from '../../theme/ThemeProvider';

// No `value` or `maxLength`: either one interrupts an input method on iOS.
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, invalid, style, ...rest }: Props) {
  const styles = useFieldStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.textSecondary}
      keyboardAppearance={useScheme()}
      {...rest}
      style={[styles.frame, styles.text, invalid && styles.invalid, style]}
    />
  );
}

export const useFieldStyles = themedStyles(palette => ({
  frame: {
    minHeight: size.target,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  text: { fontFamily, fontSize: typeScale.body.fontSize, color: palette.text },
  invalid: { borderColor: palette.danger },
}));
