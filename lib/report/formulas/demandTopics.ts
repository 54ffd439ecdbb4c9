import { getFixture, HOSE_BIBB_ID, UPC_ADDITIONAL_HOSE_BIBB_UNITS } from '../../catalog/fixtures';
import { MAX_FIXTURE_UNITS } from '../../demand/demandCurves';
import { createAmount } from '../../units/amount';
import { phrase } from '../../units/phrase';
import type { FormulaTopic } from './topic';

const HOSE_BIBB = getFixture(HOSE_BIBB_ID);
const HOSE_BIBB_UNITS = createAmount('number', HOSE_BIBB.upcUnits?.total ?? 0);
const HOSE_BIBB_FLOW = createAmount('flow', HOSE_BIBB.flowGpm ?? 0);

export const DEMAND_TOPICS: readonly FormulaTopic[] = [
  {
    title: 'Flow in each pipe',
    summary:
      'Fixtures are counted from the outlets back to the source, and each pipe’s count is turned into peak demand by the method that you pick. Continuous flows go on top.',
    equations: [],
    remarks: [
      'A fixture counts its total where a pipe feeds both of its sides, and otherwise its cold or hot share. A pipe never carries less than one that it feeds.',
      'Under IPC and UPC, demand is at least the largest fixture’s flow and at most all of them together, with the flows of IPC Table 604.3. These bounds are Truebore’s choice. Typed fixture units, or a fixture with no flow in that table, remove the upper one.',
      'A fixture that the method does not list is never left out. You are asked for its value.',
    ],
  },
  {
    title: 'Peak demand by the IPC',
    summary:
      'Fixture units from Table E103.3(2) are added, and demand is read from the next higher row of Table E103.3(3).',
    equations: [],
    remarks: [
      phrase`Any flushometer valve selects the flushometer column, except on hot piping. The table ends at ${createAmount('count', MAX_FIXTURE_UNITS.ipc)} fixture units. It has no hose bibb, so each counts the UPC’s ${HOSE_BIBB_UNITS} units.`,
      'Sources: the demand table comes from three transcriptions, which differ in one value. Four fixture rows have a single source, and the rest have two.',
    ],
  },
  {
    title: 'Peak demand by the UPC',
    summary:
      'Fixture units from Table 610.3 are added, and demand is interpolated on the curve of Appendix A. The units and the curve both differ from the IPC’s.',
    equations: [],
    remarks: [
      phrase`The first hose bibb on a pipe counts ${HOSE_BIBB_UNITS} units, and each further one ${createAmount('number', UPC_ADDITIONAL_HOSE_BIBB_UNITS)}. Cold and hot are each three quarters of a fixture’s total. The curve ends at ${createAmount('count', MAX_FIXTURE_UNITS.upc)} fixture units.`,
      'Table 610.4 gives a meter and building supply, shown beside the calculated sizes. It does not apply with flushometer valves.',
      phrase`Sources: the printed code was not opened. Two transcriptions agree on the fixture units, on nearly all of the curve up to ${createAmount('count', 3620)} units, and on Table 610.4 to about ${createAmount('length', 250)}. Beyond that there is one. None gives units for flushometer water closets or urinals, so you enter them.`,
    ],
  },
  {
    title: 'Peak demand by the IAPMO method',
    summary:
      'For dwellings. Each fixture has a flow and a chance of being in use, and demand is the flow that is exceeded for 1% of the peak hour.',
    equations: [{ id: 'hunterNumber' }, { id: 'normalDemand', caption: 'Where H is 5 or more' }],
    remarks: [
      phrase`Below H = ${createAmount('number', 1.25)}, every combination of fixtures is counted, and demand is at least the largest plus the third largest flow. From there to 5, the equation is corrected for the time that nothing runs.`,
      phrase`Hose bibbs add one continuous ${HOSE_BIBB_FLOW}, however many there are, which is Truebore’s reading. A fixture that the study does not list runs continuously at the flow that you enter.`,
      'Sources: Truebore follows the method of IAPMO’s 2017 Peak Water Demand Study and reproduces its four examples. It is not IAPMO’s calculator, and the text of UPC Appendix M was not available. The lower chances of use for 2 to 20 dwellings come from a single source, with no published example to test them.',
    ],
  },
];
