import type { TextInput } from 'react-native';

/** Selects a field's text, so that typing replaces it. iOS skips `selectTextOnFocus` for a tap or `autoFocus`. */
export const selectText = (input: TextInput | null, text: string) =>
  input?.setSelection(0, text.length);
