import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { HAZEN_WILLIAMS_RANGE } from '../../hydraulics/limits';
import {
  MAX_VELOCITY_FPS,
  MIN_TRANSITIONAL_REYNOLDS,
  MIN_TURBULENT_REYNOLDS,
} from '../../hydraulics/pipeLoss';
import { COPPER_LIMITS, LOOP_LIMITS_FPS } from '../../hydraulics/velocityLimit';
import { createAmount, type Amount } from '../../units/amount';
import { PER_100_LENGTH, phrase } from '../../units/phrase';
import { METHOD_NAMES } from '../names';
import type { FormulaTopic } from './topic';

const TRANSITIONAL_REYNOLDS = createAmount('reynolds', MIN_TRANSITIONAL_REYNOLDS);
const TURBULENT_REYNOLDS = createAmount('reynolds', MIN_TURBULENT_REYNOLDS);
const { minTempF, maxTempF, maxVelocityFps } = HAZEN_WILLIAMS_RANGE;

const createTemperature = (tempF: number): Amount => createAmount('temperature', tempF);
const createVelocity = (limitFps: number): Amount => createAmount('velocityLimit', limitFps);

const HOT_FROM = createTemperature(COPPER_LIMITS.hotFromF);
const VERY_HOT_ABOVE = createTemperature(COPPER_LIMITS.veryHotAboveF);

export const PIPE_TOPICS: readonly FormulaTopic[] = [
  {
    title: METHOD_NAMES.hw,
    summary: 'The usual method for cold water supply. One coefficient describes the pipe wall.',
    equations: [{ id: 'hazenWilliams' }],
    remarks: [
      phrase`It holds for water from ${createTemperature(minTempF)} to ${createTemperature(maxTempF)}, up to ${createVelocity(maxVelocityFps)}, at a Reynolds number of ${TURBULENT_REYNOLDS} or more. It ignores temperature.`,
    ],
  },
  {
    title: METHOD_NAMES.dw,
    summary: 'For hot or cold water at any flow. It is worked in SI units.',
    equations: [
      { id: 'darcyWeisbach' },
      { id: 'reynolds' },
      { id: 'swameeJain', caption: phrase`Swamee-Jain, from Re ${TRANSITIONAL_REYNOLDS}` },
      { id: 'laminar', caption: phrase`Laminar flow, below Re ${TRANSITIONAL_REYNOLDS}` },
    ],
    remarks: [
      phrase`Between Re ${TRANSITIONAL_REYNOLDS} and ${TURBULENT_REYNOLDS} the flow is unsteady, so the loss is an estimate. Viscosity follows the water temperature.`,
    ],
  },
  {
    title: 'Head and pressure',
    summary: phrase`A column of water ${PER_100_LENGTH} high presses with ${createAmount('pressurePer100Ft', 100 * PSI_PER_FOOT_OF_HEAD)} at ${createTemperature(60)}.`,
    equations: [{ id: 'pressureLoss' }],
    remarks: [
      phrase`Hot water is lighter, so this reads ${createAmount('percent', 1.6)} high at ${createTemperature(140)} and ${createAmount('percent', 3.7)} high at ${createTemperature(200)}.`,
    ],
  },
  {
    title: 'Velocity and its limits',
    summary: 'Velocity comes from the pipe’s true bore, not its trade size.',
    equations: [{ id: 'velocity' }],
    rows: [
      { label: 'Any pipe', value: createVelocity(MAX_VELOCITY_FPS) },
      {
        label: phrase`Copper, ${HOT_FROM} to ${VERY_HOT_ABOVE}`,
        value: createVelocity(COPPER_LIMITS.hotFps),
      },
      {
        label: phrase`Copper, over ${VERY_HOT_ABOVE}`,
        value: createVelocity(COPPER_LIMITS.veryHotFps),
      },
      {
        label: 'Copper in a hot loop',
        value: createVelocity(LOOP_LIMITS_FPS.copper ?? MAX_VELOCITY_FPS),
      },
      {
        label: 'PEX in a hot loop',
        value: createVelocity(LOOP_LIMITS_FPS.pex ?? MAX_VELOCITY_FPS),
      },
    ],
    remarks: [
      phrase`${createVelocity(MAX_VELOCITY_FPS)} is common design practice, and a faster pipe fails. The model IPC sets no numeric limit, but your local code may. The lower limits warn, as does a design limit that you set.`,
      phrase`The copper limits guard against erosion (Copper Tube Handbook, as cited by Watts). Counting ${HOT_FROM} as hot is Truebore’s choice. The loop limits are from Uponor and REHAU for PEX, and one trade report for copper.`,
    ],
  },
  {
    title: 'Fittings',
    summary:
      'Each fitting counts as extra pipe: the larger of its table length and its Crane length.',
    equations: [{ id: 'fitting' }],
    remarks: [
      'Taking the larger is Truebore’s choice: the copper table omits most small valves, and Crane is far too low for PEX inserts. Metric pipe reads the table at the nearest inch bore.',
      'A percentage allowance applies to every pipe that has no count of its own.',
      'The table for expansion (F1960) fittings has only 90° elbows and tees, so the others count as plastic inserts. For push-fit fittings, enter the maker’s figure as extra equivalent length.',
    ],
  },
];
