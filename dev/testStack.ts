import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface TestStackAddresses {
  appUrl: string;
  apiUrl: string;
  inboxUrl: string;
  gatewayUrl: string;
  databaseUrl: string;
  storageDirectory: string;
}

/** Starts the API, worker, fakes and built browser app in a child process, on a new database. */
export async function startTestStack() {
  const child = fork(new URL('testStackProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [addresses] = await Promise.race([
    once(child, 'message'),
    exit.then(([code]) => Promise.reject(new Error(`the test stack exited with code ${code}`))),
  ]);
  return {
    ...(addresses as TestStackAddresses),
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}
