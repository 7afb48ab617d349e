import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Environment } from '../../settings';

/** Runs a built relay with nothing in its environment but `environment`. */
export async function startRelayProcess(
  file: string,
  environment: Environment,
) {
  const child = spawn(process.execPath, [file], {
    cwd: path.dirname(file),
    env: { RELAY_PORT: '0', ...environment },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => (output += chunk);
    const watch = () => {
      const listening = /"url":"(.+?)"/.exec(output);
      if (listening) {
        child.stdout.off('data', watch);
        resolve(listening[1]);
      }
    };
    child.stderr.on('data', collect);
    child.stdout.on('data', collect).on('data', watch);
    void exited.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return {
    url,
    output: () => output,
    /** As when `head` or a log shipper at the other end of the pipe exits. */
    closeLog: () => child.stdout.destroy(),
    /** Resolves to the exit code. */
    async close(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
