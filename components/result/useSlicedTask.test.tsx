import { act, renderHook } from '@testing-library/react-native';

import { useSlicedTask } from './useSlicedTask';

const STEP_COUNT = 4;
/** Longer than one slice. */
const STEP_DURATION_MS = 10;

function createSlowTask(completedInputs: number[] = []) {
  return function* doubleSlowly(input: number): Generator<number, number> {
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      jest.setSystemTime(Date.now() + STEP_DURATION_MS);
      yield step / STEP_COUNT;
    }
    completedInputs.push(input);
    return input * 2;
  };
}

function renderTask(task: (input: number) => Generator<number, number>) {
  const outputs: (number | null)[] = [];
  const view = renderHook(
    (input: number) => {
      const state = useSlicedTask(task, input);
      outputs.push(state.output);
      return state;
    },
    { initialProps: 1 },
  );
  return { ...view, outputs };
}

beforeEach(() => jest.useFakeTimers());

it('reports progress after the first slice of a slow task', () => {
  const { result } = renderTask(createSlowTask());

  expect(result.current).toEqual({ progress: 0.25, output: null });
});

it('returns the output after the last slice', () => {
  const { result } = renderTask(createSlowTask());
  act(() => jest.runAllTimers());

  expect(result.current).toEqual({ progress: 1, output: 2 });
});

it('never returns the output of the previous input', () => {
  const { rerender, outputs } = renderTask(createSlowTask());
  act(() => jest.runAllTimers());
  outputs.length = 0;
  rerender(5);
  act(() => jest.runAllTimers());

  expect([...new Set(outputs)]).toEqual([null, 10]);
});

it('cancels the task of the previous input', () => {
  const completedInputs: number[] = [];
  const { rerender } = renderTask(createSlowTask(completedInputs));
  rerender(5);
  act(() => jest.runAllTimers());

  expect(completedInputs).toEqual([5]);
});
