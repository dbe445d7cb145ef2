import { useEffect, useState } from 'react';
import type { Progress, Task } from '../features/tasks/Task';

const TIME_SLICE_MS = 30;

type TaskState<Result> = { source?: () => Task<Result>; result?: Result; progress?: Progress };

/**
 * Runs a task in time slices, and starts again whenever `createTask` changes. While `isRunning`,
 * `result` is that of the previous run.
 */
export function useTask<Result>(createTask: () => Task<Result>) {
  const [{ source, result, progress }, setState] = useState<TaskState<Result>>({});

  useEffect(() => {
    const task = createTask();
    let timer = setTimeout(runSlice);
    function runSlice() {
      const deadline = Date.now() + TIME_SLICE_MS;
      let step = task.next();
      while (!step.done && Date.now() < deadline) step = task.next();
      if (step.done) return setState({ source: createTask, result: step.value });
      const { value } = step;
      setState((state) => ({ result: state.result, progress: value }));
      timer = setTimeout(runSlice);
    }
    return () => clearTimeout(timer);
  }, [createTask]);

  return { result, progress, isRunning: source !== createTask };
}
