/**
 * Yields a progress fraction after each of `steps`. The number of steps is not known in advance, so
 * the fraction is 0.9 after `expectedStepCount` of them and approaches 1 after that.
 */
export function* reportProgress<Value>(
  steps: Generator<unknown, Value>,
  expectedStepCount: number,
): Generator<number, Value> {
  for (let stepCount = 1; ; stepCount += 1) {
    const step = steps.next();
    if (step.done) return step.value;
    yield 1 - 0.1 ** (stepCount / expectedStepCount);
  }
}

export function runToCompletion<Value>(steps: Generator<unknown, Value>): Value {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
