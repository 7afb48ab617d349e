declare module '@env' {
  export const ASSISTANT_RELAY_URL: string | undefined;
}
