export type Progress = { doneCount: number; totalCount: number };

/** A long computation that yields after each unit of work, so that its caller can pause it and show progress. */
export type Task<Result> = Generator<Progress, Result, void>;
