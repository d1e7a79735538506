import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/environment';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const READY_PATTERN = /Server listening at (?<url>[^"]+)|Worker connected/;

/** An empty variable counts as unset, and keeps a local .env from naming a real service. */
const BASE_ENVIRONMENT = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  npm_config_update_notifier: 'false',
  NODE_NO_WARNINGS: '1',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  STORAGE_DIRECTORY: '',
  S3_BUCKET: '',
  OIDC_PROVIDERS: '',
};

/** Runs `npm run <scriptArguments>` with `environment` as its only configuration. */
export function spawnScript(scriptArguments: string[], environment: Environment) {
  const child = spawn('npm', ['run', '--silent', ...scriptArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...BASE_ENVIRONMENT, ...environment },
  });
  const chunks: Buffer[] = [];
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => chunks.push(chunk)));
  return {
    child,
    exitCode: once(child, 'close').then(([code]): number | null => code),
    getOutput: () => Buffer.concat(chunks).toString(),
  };
}

/** Starts the built API or worker, and resolves once it serves requests or jobs. */
export async function startProductionProcess(
  scriptName: 'start:server' | 'start:worker',
  environment: Environment,
) {
  const { child, exitCode, getOutput } = spawnScript([scriptName], environment);
  const lines = createInterface(child.stdout);
  const readyLine = await new Promise<string>((resolve, reject) => {
    lines.on('line', line => READY_PATTERN.test(line) && resolve(line));
    exitCode.then(code => reject(new Error(`${scriptName} exited with ${code}: ${getOutput()}`)));
  });
  lines.close();
  child.stdout.resume();
  const { pid } = JSON.parse(readyLine) as { pid: number };

  return {
    /** The id of the Node process, which is a child of npm. */
    pid,
    /** Empty for a worker. */
    url: READY_PATTERN.exec(readyLine)?.groups?.url ?? '',
    getOutput,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Sends SIGTERM to npm, as a process supervisor would, and resolves to the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
    async kill() {
      if (this.isRunning()) {
        process.kill(pid, 'SIGKILL');
      }
      await exitCode;
    },
  };
}

export type ProductionProcess = Awaited<ReturnType<typeof startProductionProcess>>;
