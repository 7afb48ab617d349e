/** Entries hold only the relay's own words and numbers, never a client's or the provider's. */
export type Log = (entry: {
  event: string;
  [field: string]: string | number | undefined;
}) => void;

export const logToStdout: Log = entry => {
  const line = JSON.stringify({ time: new Date().toISOString(), ...entry });
  process.stdout.write(`${line}\n`);
};

/** A system code such as ECONNREFUSED, or else the error's class. Messages may quote private text. */
export function nameOfError(error: unknown): string {
  const { cause, code, name } = Object(error) as NodeJS.ErrnoException;
  if (cause) {
    return nameOfError(cause);
  }
  return typeof code === 'string' ? code : (name ?? 'Error');
}
