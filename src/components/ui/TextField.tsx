import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';
import { fontFamily, radius, size, typeScale } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette, useScheme } from '../../theme/ThemeProvider';
import { selectText } from './selectText';

export interface Field {
  clear: () => void;
  focus: () => void;
  selectAll: () => void;
}

// No `value` or `maxLength`: either one interrupts an input method on iOS.
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<Field>;
}

/** Owns its text, which starts as `defaultValue`. */
export function TextField(props: Props) {
  const { label, invalid, defaultValue, onChangeText, style, ref, ...rest } =
    props;
  const styles = useFieldStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const input = useRef<TextInput>(null);
  const typed = useRef(defaultValue);
  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    selectAll() {
      input.current?.focus();
      selectText(input.current, typed.current ?? '');
    },
    clear() {
      typed.current = '';
      input.current?.clear();
    },
  }));

  // When the text's colour or size changes, a phone sets the field from `defaultValue`
  // again (updateStateIfNeeded in React Native), so then that must be what was typed.
  const look = `${scheme} ${useWindowDimensions().fontScale}`;
  const [given, setGiven] = useState({ look, text: defaultValue });
  if (given.look !== look) {
    setGiven({ look, text: typed.current });
  }

  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={palette.textSecondary}
      keyboardAppearance={scheme}
      {...rest}
      defaultValue={given.text}
      onChangeText={text => {
        typed.current = text;
        onChangeText?.(text);
      }}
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
