declare module '@env' {
  export const ASSISTANT_RELAY_URL: string | undefined;
  export const ASSISTANT_STAND_IN: string | undefined;
}
