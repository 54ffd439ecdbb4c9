import type { ScreenState } from '../steps';
import { CALCULATOR_STATES } from './calculator';
import { HISTORY_STATES } from './history';
import { RESULT_STATES } from './result';
import { SETTINGS_STATES } from './settings';
import { TEMPLATE_STATES } from './templates';

/** Every designed state of every screen. */
export const STATES: Record<string, ScreenState> = {
  ...CALCULATOR_STATES,
  ...HISTORY_STATES,
  ...RESULT_STATES,
  ...SETTINGS_STATES,
  ...TEMPLATE_STATES,
};
