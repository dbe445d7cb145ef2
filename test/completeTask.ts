import type { Task } from '../src/features/tasks/Task';

export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
