export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that rejects does not stop the next. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

export type EnqueueKeyedTask = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** One queue for each key, so that a stalled task delays only the tasks of its own key. */
export function createKeyedTaskQueue(): EnqueueKeyedTask {
  const queuesByKey = new Map<string, EnqueueTask>();
  return (key, task) => {
    const enqueue = queuesByKey.get(key) ?? createTaskQueue();
    queuesByKey.set(key, enqueue);
    return enqueue(task);
  };
}
