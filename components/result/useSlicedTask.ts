import { startTransition, useEffect, useState } from 'react';

/** About half a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;
/** Progress is published in steps of this size, which bounds the number of renders. */
const PROGRESS_STEP = 0.1;

export interface TaskState<Output> {
  /** From 0 to 1. */
  progress: number;
  /** Null until the task has finished for the current input. */
  output: Output | null;
}

type Task<Input, Output> = (input: Input) => Generator<number, Output>;

const PENDING = { progress: 0, output: null };

/** Runs `iterator` in time slices, the first synchronously. Returns a function that cancels it. */
function runInSlices<Output>(
  iterator: Generator<number, Output>,
  onChange: (state: TaskState<Output>) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let publishedProgress = 0;

  function runSlice(): void {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step = iterator.next();
    while (!step.done && Date.now() < deadline) step = iterator.next();
    if (step.done) return onChange({ progress: 1, output: step.value });

    if (step.value - publishedProgress >= PROGRESS_STEP) {
      publishedProgress = step.value;
      // An urgent update would restart the deferred render of the screen's lower cards.
      startTransition(() => onChange({ progress: publishedProgress, output: null }));
    }
    timer = setTimeout(runSlice, 0);
  }

  runSlice();
  return () => clearTimeout(timer);
}

/** Runs `task` after the render, and again when `input` changes. It never returns a stale output. */
export function useSlicedTask<Input, Output>(
  task: Task<Input, Output>,
  input: Input,
): TaskState<Output> {
  const [latest, setLatest] = useState<{ input: Input; state: TaskState<Output> }>();
  useEffect(() => runInSlices(task(input), (state) => setLatest({ input, state })), [task, input]);
  return latest?.input === input ? latest.state : PENDING;
}
