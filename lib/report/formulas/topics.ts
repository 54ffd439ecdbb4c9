import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { DEFAULT_EFFICIENCY_PERCENT } from '../../equipment/boosterPump';
import { PRECHARGE_BELOW_CUT_IN_PSI } from '../../equipment/pressureTank';
import { DEFAULT_FALLOFF_PSI, MAX_REDUCTION_RATIO } from '../../equipment/reducingValve';
import { MAX_FIXTURE_UNITS } from '../../hydraulics/demand';
import { HAZEN_WILLIAMS_RANGE } from '../../hydraulics/flags';
import {
  MAX_VELOCITY_FPS,
  MIN_TRANSITIONAL_REYNOLDS,
  MIN_TURBULENT_REYNOLDS,
} from '../../hydraulics/pipeLoss';
import { MAX_STATIC_PRESSURE_PSI } from '../../hydraulics/pressure';
import { COPPER_LIMITS } from '../../hydraulics/velocityLimit';
import { formatTrimmed } from '../../units/formatNumber';
import { METHOD_NAMES } from '../descriptions';
import { EQUIPMENT_TITLES } from '../equipmentReport';
import { createRow, type ReportRow } from '../rows';
import { EQUATIONS, type Equation } from './equations';

/** One card of the About formulas page. */
export interface FormulaTopic {
  title: string;
  summary: string;
  equations: { equation: Equation; caption?: string }[];
  rows?: ReportRow[];
  /** The range, the assumptions and the source. */
  remarks: string[];
}

const TRANSITIONAL_REYNOLDS = formatTrimmed(MIN_TRANSITIONAL_REYNOLDS);
const TURBULENT_REYNOLDS = formatTrimmed(MIN_TURBULENT_REYNOLDS);
const { minTempF, maxTempF, maxVelocityFps } = HAZEN_WILLIAMS_RANGE;

function createLimitRow(label: string, limitFps: number): ReportRow {
  return createRow(label, 'velocityLimit', limitFps, 'si');
}

export const PIPE_TOPICS: FormulaTopic[] = [
  {
    title: METHOD_NAMES.hw,
    summary: 'The usual method for cold water supply. One coefficient describes the pipe wall.',
    equations: [{ equation: EQUATIONS.hazenWilliams }],
    remarks: [
      `It holds for water from ${minTempF} to ${maxTempF}\u00a0°F, up to ${maxVelocityFps} ft/s, at a Reynolds number of ${TURBULENT_REYNOLDS} or more. It ignores temperature.`,
    ],
  },
  {
    title: METHOD_NAMES.dw,
    summary: 'For hot or cold water at any flow. It is worked in SI units.',
    equations: [
      { equation: EQUATIONS.darcyWeisbach },
      { equation: EQUATIONS.reynolds },
      { equation: EQUATIONS.swameeJain, caption: `Swamee-Jain, from Re ${TRANSITIONAL_REYNOLDS}` },
      { equation: EQUATIONS.laminar, caption: `Laminar flow, below Re ${TRANSITIONAL_REYNOLDS}` },
    ],
    remarks: [
      `Between Re ${TRANSITIONAL_REYNOLDS} and ${TURBULENT_REYNOLDS} the flow is unsteady, so the loss is an estimate. Viscosity follows the water temperature.`,
    ],
  },
  {
    title: 'Head and pressure',
    summary: `One foot of water presses with ${PSI_PER_FOOT_OF_HEAD} psi at 60\u00a0°F.`,
    equations: [{ equation: EQUATIONS.pressureLoss }],
    remarks: [
      'Hot water is lighter, so this reads 1.6% high at 140\u00a0°F and 3.7% high at 200\u00a0°F.',
    ],
  },
  {
    title: 'Velocity and its limits',
    summary: 'Velocity comes from the pipe’s true bore, not its trade size.',
    equations: [{ equation: EQUATIONS.velocity }],
    rows: [
      createLimitRow('Any pipe', MAX_VELOCITY_FPS),
      createLimitRow(
        `Copper, ${COPPER_LIMITS.hotFromF} to ${COPPER_LIMITS.veryHotAboveF}\u00a0°F`,
        COPPER_LIMITS.hotFps,
      ),
      createLimitRow(
        `Copper, over ${COPPER_LIMITS.veryHotAboveF}\u00a0°F`,
        COPPER_LIMITS.veryHotFps,
      ),
    ],
    remarks: [
      `${MAX_VELOCITY_FPS} ft/s is common design practice. The model IPC sets no numeric limit, but your local code may.`,
      'The copper limits guard against erosion (Copper Tube Handbook, as cited by Watts). Counting 100\u00a0°F as hot is Truebore’s choice.',
    ],
  },
];

export const RUN_TOPICS: FormulaTopic[] = [
  {
    title: 'Fittings',
    summary:
      'Each fitting counts as extra pipe: the larger of its table length and its Crane length.',
    equations: [{ equation: EQUATIONS.fitting }],
    remarks: [
      'Taking the larger is Truebore’s choice: the copper table omits most small valves, and Crane is far too low for PEX inserts.',
      'Expansion and push-fit fittings have no table here. Enter the maker’s figure as extra equivalent length.',
    ],
  },
  {
    title: 'Segmented loss',
    summary: 'As in IPC Appendix E, each pipe is worked at its own flow and the losses are added.',
    equations: [{ equation: EQUATIONS.segmentedLoss }],
    remarks: [
      'Devices are taken to be at the source, and a drop is a negative rise. The pressure is also checked at the end of every pipe.',
    ],
  },
  {
    title: 'Fixture demand',
    summary:
      'Fixture units from IPC Table E103.3(2) are added, and peak demand is read from the next higher row of Table E103.3(3). Continuous flows go on top.',
    equations: [],
    remarks: [
      `Any flushometer valve selects the flushometer column, except on hot piping. The table ends at ${formatTrimmed(MAX_FIXTURE_UNITS)} fixture units.`,
    ],
  },
  {
    title: EQUIPMENT_TITLES.pump,
    summary: 'The pump makes up the gap between the supply and what the run needs.',
    equations: [{ equation: EQUATIONS.pumpHead }, { equation: EQUATIONS.brakePower }],
    remarks: [
      `The motor is the next standard size up. The starting efficiency of ${DEFAULT_EFFICIENCY_PERCENT}% is Truebore’s choice, so use the maker’s figure.`,
    ],
  },
  {
    title: EQUIPMENT_TITLES.valve,
    summary: `IPC 604.8 requires one where static pressure is above ${MAX_STATIC_PRESSURE_PSI} psi. UPC 608.2 also requires an expansion tank downstream.`,
    equations: [{ equation: EQUATIONS.minSetting }, { equation: EQUATIONS.maxSetting }],
    remarks: [
      `Makers’ guidance is two valves in series above a reduction of ${MAX_REDUCTION_RATIO}:1. The starting fall-off of ${DEFAULT_FALLOFF_PSI} psi is Truebore’s choice.`,
    ],
  },
  {
    title: EQUIPMENT_TITLES.tank,
    summary: 'Drawdown is the water a tank delivers between cut-out and cut-in, by Boyle’s law.',
    equations: [{ equation: EQUATIONS.drawdown }],
    remarks: [
      `The tank is sized so that its drawdown covers pump flow × run time. Makers’ guidance is at least one minute per cycle. Precharge starts at ${PRECHARGE_BELOW_CUT_IN_PSI} psi under cut-in.`,
    ],
  },
];
