import { UPC_MIN_PRESSURE_PSI } from '../../demand/requirements';
import {
  DEFAULT_EFFICIENCY_PERCENT,
  DEFAULT_FALLOFF_PSI,
  PRECHARGE_BELOW_CUT_IN_PSI,
} from '../../hydraulics/defaults';
import {
  MAX_REDUCTION_RATIO,
  MAX_STATIC_PRESSURE_PSI,
  MAX_SUCTION_LIFT_FT,
} from '../../hydraulics/limits';
import { createAmount, type Amount } from '../../units/amount';
import { phrase } from '../../units/phrase';
import type { FormulaTopic } from './topic';

const createPressure = (psi: number): Amount => createAmount('pressureSetting', psi);
const MAX_STATIC_PRESSURE = createPressure(MAX_STATIC_PRESSURE_PSI);

export const SYSTEM_TOPICS: readonly FormulaTopic[] = [
  {
    title: 'Pressure at each outlet',
    summary:
      'As in IPC Appendix E, each pipe is worked at its own flow, and the losses along the path are added.',
    equations: [{ id: 'segmentedLoss' }],
    remarks: [
      'A drop is a negative rise. A pump, a reducing valve or a tank changes the pressure where it sits. Static pressure is worked the same way from the highest supply, with no flow.',
      phrase`An outlet needs the highest IPC Table 604.3 pressure among its fixtures, and under UPC and IAPMO at least ${createPressure(UPC_MIN_PRESSURE_PSI)} (UPC 608.1). Showers and bathtubs are taken to have balancing valves, and flushometer water closets to be siphonic. The critical outlet is the one with the least to spare.`,
    ],
  },
  {
    title: 'Meters and other losses',
    summary: 'A loss is stated at one flow, and follows the square of the flow.',
    equations: [{ id: 'deviceLoss' }],
    remarks: [
      'A backflow preventer never loses less than its stated figure. A meter picked by size loses the most that AWWA allows a displacement meter. Real meters lose less, so use the maker’s figure if you have it.',
    ],
  },
  {
    title: 'Checks and status',
    summary:
      'The status is the worst of the checks. A check that lacks an input is listed as not checked, and never counts as a pass.',
    equations: [],
    remarks: [
      'Truebore checks velocity, pressure at each outlet and junction, static pressure, pipe ratings, typed flows, minimum sizes and equipment.',
      phrase`Pressure below atmospheric fails on a main. From a well, pond or gravity tank it warns, as a siphon or a suction line, and fails past ${createAmount('length', MAX_SUCTION_LIFT_FT)} of suction.`,
      'A plastic pipe’s rating is reduced for temperature, then compared with the higher of its flowing and static pressures. Ratings are for unthreaded pipe. PVC and HDPE fail after a water heater.',
    ],
  },
  {
    title: 'Sizing',
    summary:
      'A proposal is the least pipe, by length times bore, with no failing check and no velocity warning.',
    equations: [],
    remarks: [
      'Locked sizes and typed bores stay, and no pipe is larger than the unlocked pipe that feeds it. Pipes only shrink when the supply and the pressure needed are known. Auto takes the smallest size within its velocity limit and minimum size, without looking at pressure.',
    ],
  },
  {
    title: 'Pumps',
    summary:
      'A pump without a curve makes up the least pressure that meets every outlet, or reaches its tank’s cut-out. In a closed loop it overcomes only friction and device losses.',
    equations: [{ id: 'pumpHead' }, { id: 'brakePower' }],
    remarks: [
      phrase`The motor is the next standard size up. The starting efficiency of ${createAmount('percent', DEFAULT_EFFICIENCY_PERCENT)} is Truebore’s choice, so use the maker’s figure.`,
      'With a curve, the pump runs where its curve meets the system’s. Three points that start at zero flow are fitted with a power curve, as EPANET does. Other points are joined by straight lines and never extended.',
    ],
  },
  {
    title: 'Pressure reducing valve',
    summary: phrase`IPC 604.8 and UPC 608.2 require one where static pressure is above ${MAX_STATIC_PRESSURE}. The UPC also requires an expansion tank downstream.`,
    equations: [{ id: 'minSetting' }, { id: 'maxSetting' }],
    remarks: [
      phrase`Makers’ guidance is two valves in series above a reduction of ${String(MAX_REDUCTION_RATIO)}:1. The starting fall-off of ${createPressure(DEFAULT_FALLOFF_PSI)} is Truebore’s choice.`,
    ],
  },
  {
    title: 'Pressure tank',
    summary: 'Drawdown is the water a tank delivers between cut-out and cut-in, by Boyle’s law.',
    equations: [{ id: 'drawdown' }],
    remarks: [
      phrase`The tank is sized so that its drawdown covers pump flow × run time. Makers’ guidance is at least one minute per cycle. Precharge starts at ${createPressure(PRECHARGE_BELOW_CUT_IN_PSI)} under cut-in. Outlets are checked at cut-in.`,
    ],
  },
];
