import { logToStdout } from './log';
import { startRelay } from './start';

// Whatever reads the log may close it. That loses lines, and must not stop the service.
process.stdout.on('error', () => {});

startRelay(process.env, logToStdout).then(
  relay => {
    // A terminal and npm may each pass on the same Ctrl-C.
    let stopping: Promise<void> | undefined;
    const stop = () => (stopping ??= relay.close());
    process.on('SIGINT', stop).on('SIGTERM', stop);
  },
  (error: Error) => {
    console.error(`The relay cannot start:\n${error.message}`);
    process.exitCode = 1;
  },
);
