/** The traveller's text is only ever a bound value, which SQLite's messages never quote. */
export function logFailure(what: string, error: unknown) {
  console.warn(`Failed ${what}: ${Object(error).message ?? error}`);
}
