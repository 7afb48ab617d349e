import type { TextInputProps } from 'react-native';

/** Shift+Enter breaks the line, and the Enter that ends a pinyin composition does neither. */
export const submitOnEnter = (submit: () => void): TextInputProps => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      submit();
    }
  },
});
