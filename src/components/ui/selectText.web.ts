import type { TextInput } from 'react-native';

export const selectText = (input: TextInput | null, text: string) =>
  (input as unknown as HTMLInputElement | null)?.setSelectionRange(
    0,
    text.length,
  );
