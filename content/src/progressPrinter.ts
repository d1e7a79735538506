import type { SeedContext } from './seedContext';

const STEP_COUNT = 5;

/** Creates a `reportProgress` that prints a line for each fifth of a stage. */
export function createProgressPrinter(): SeedContext['reportProgress'] {
  const printedSteps = new Map<string, number>();
  return ({ stage, completedCount, totalCount }) => {
    const step = Math.floor((completedCount / totalCount) * STEP_COUNT);
    if (step > (printedSteps.get(stage) ?? 0)) {
      printedSteps.set(stage, step);
      console.log(`Seeding ${stage}: ${completedCount}/${totalCount}`);
    }
  };
}
