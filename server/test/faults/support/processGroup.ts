import { vi } from 'vitest';
import { type ProductionProcess, startProductionProcess } from '../../support/productionProcess';

const CRASH_OUTPUT_LENGTH = 2000;
const STARTUP_TIMEOUT_MS = 120_000;

/** The replicas of one production script. One that crashes is reported, not restarted. */
export function createProcessGroup(scriptName, environment) {
  const startups: Promise<ProductionProcess>[] = [];
  const allProcesses: ProductionProcess[] = [];
  const activeProcesses: ProductionProcess[] = [];
  let selectionCount = 0;
  let isClosed = false;

  async function startReplica() {
    const startup = startProductionProcess(scriptName, environment);
    startups.push(startup);
    const replica = await startup;
    allProcesses.push(replica);
    activeProcesses.push(replica);
  }

  /** Ends the `count` oldest replicas with `method`, replaces them, and returns their exit codes. */
  function replaceReplicas(method: 'stop' | 'kill', count = activeProcesses.length) {
    return Promise.all(
      activeProcesses.splice(0, count).map(async replica => {
        const exitCode = await replica[method]();
        // A process exits if the database fails during its start-up.
        await vi.waitFor(() => isClosed || startReplica(), { timeout: STARTUP_TIMEOUT_MS });
        return exitCode;
      }),
    );
  }

  return {
    activeProcesses,
    startReplica,
    replaceReplicas,
    selectNext: () => activeProcesses[selectionCount++ % activeProcesses.length],
    getOutput: () => allProcesses.map(replica => replica.getOutput()).join(''),
    /** Returns the last output of each replica that exited without a signal. */
    listCrashes: () =>
      activeProcesses
        .filter(replica => !replica.isRunning())
        .map(replica => replica.getOutput().slice(-CRASH_OUTPUT_LENGTH)),
    killAll() {
      isClosed = true;
      return Promise.allSettled(startups.map(async startup => (await startup).kill()));
    },
  };
}
