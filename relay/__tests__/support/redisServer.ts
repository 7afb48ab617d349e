import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the redis-server on PATH, on loopback, with a password and nothing saved. */
export async function startRedis(wantedPort?: number) {
  const port = wantedPort ?? (await freePort());
  const child = spawn('redis-server', ['-'], { cwd: tmpdir() });
  await once(child, 'spawn').catch(() => {
    throw new Error(
      'redis-server is not on PATH. Install Redis and run again.',
    );
  });
  const exited = once(child, 'exit');
  child.stdin.end(
    `bind 127.0.0.1\nport ${port}\nsave ""\nrequirepass secret\n`,
  );

  let output = '';
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      output += chunk;
      if (output.includes('Ready to accept connections')) {
        resolve();
      }
    });
    void exited.then(() => reject(new Error(`Redis stopped: ${output}`)));
  });
  return {
    port,
    url: `redis://:secret@127.0.0.1:${port}`,
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
    async close() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
