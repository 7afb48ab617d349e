import type { TextInputProps } from 'react-native';

/** Props that make a multiline field submit on Enter and keep the focus. */
export const submitOnEnter = (submit: () => void): TextInputProps => ({
  submitBehavior: 'submit',
  onSubmitEditing: submit,
});
