import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs a module that sends one message when it is ready, and exits when it is disconnected. */
export async function startChildProcess<Message>(moduleUrl: URL, commandArguments: string[]) {
  const child = fork(moduleUrl, commandArguments, { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([
    once(child, 'message'),
    exit.then(([code]) => Promise.reject(new Error(`${moduleUrl} exited with code ${code}`))),
  ]);
  return {
    ...(message as Message),
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}
