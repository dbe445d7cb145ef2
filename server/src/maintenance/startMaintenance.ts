import { deleteExpiredAuthRows } from '../auth/deleteExpiredAuthRows.js';
import { deleteExpiredLinkStates } from '../calendar/deleteExpiredLinkStates.js';
import type { Dependencies } from '../dependencies.js';
import { deleteOrphanedPhotos } from '../photos/deleteOrphanedPhotos.js';

const INTERVAL_MS = 60 * 60 * 1000;

/** Every process runs these, so each must be safe to run concurrently with itself. */
const TASKS = [deleteExpiredAuthRows, deleteExpiredLinkStates, deleteOrphanedPhotos];

async function runTasks(dependencies: Dependencies): Promise<void> {
  for (const task of TASKS) {
    await task(dependencies).catch((error: unknown) =>
      dependencies.logger.error({ err: error, task: task.name }, 'Maintenance task failed'),
    );
  }
}

/** Runs the cleanup tasks now and every hour, until the returned function is called. */
export function startMaintenance(dependencies: Dependencies): () => void {
  void runTasks(dependencies);
  const timer = setInterval(() => void runTasks(dependencies), INTERVAL_MS);
  return () => clearInterval(timer);
}
