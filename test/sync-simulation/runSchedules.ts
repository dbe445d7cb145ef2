import fc from 'fast-check';
import { scheduleArbitrary } from './schedule';
import { Simulation } from './Simulation';

const SHRINK_TIMEOUT_MS = 30_000;

/**
 * Runs the first `count` schedules of `seed`, and returns the names of the actions that made a write.
 * On a failure it throws with the smallest failing schedule that it finds.
 */
export async function runSchedules(serverUrl: string, count: number, seed: number): Promise<Set<string>> {
  const committedActionNames = new Set<string>();
  let shrinkDeadline = Infinity;
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    if (performance.now() > shrinkDeadline) return;
    const simulation = new Simulation(serverUrl);
    await simulation.run(schedule).catch((error) => {
      shrinkDeadline = Math.min(shrinkDeadline, performance.now() + SHRINK_TIMEOUT_MS);
      throw error;
    });
    for (const name of simulation.committedActionNames) committedActionNames.add(name);
  });
  await fc.assert(property, { numRuns: count, seed, includeErrorInReport: true });
  return committedActionNames;
}
