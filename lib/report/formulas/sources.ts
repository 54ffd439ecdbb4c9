import { createAmount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';

/** Where the bundled tables come from. docs/sources.md has the detail. */
export const DATA_SOURCES: readonly { subject: string; description: Phrase }[] = [
  {
    subject: 'Pipe bores',
    description:
      'ASTM and ASME sizes for new pipe, as published by the Hydraulic Institute, the fluids library, IPC Table E202.1 and makers. Metric sizes are from makers’ tables of the EN, ISO, DIN and AS standards. Most HDPE bores are derived from wall thickness, and multilayer walls vary by maker. Cast iron, concrete and asbestos cement have no table, so check the actual bore.',
  },
  {
    subject: 'Fittings',
    description:
      'Crane TP-410 ratios. IPC Table E103.3(6) for soldered and E103.3(5) for threaded joints. Makers’ guidance from Spears for socket, Viega for insert and Uponor for expansion fittings, each a single source. HDPE borrows the socket and insert tables, unverified.',
  },
  {
    subject: 'Fixtures',
    description:
      'IPC Tables E103.3(2) and E103.3(3), UPC Table 610.3 and Appendix A, and IAPMO’s Peak Water Demand Study for demand. IPC Table 604.3 for the pressure a fixture needs, and IPC Table 604.5 and UPC Table 610.3 for its smallest supply.',
  },
  {
    subject: 'Water',
    description: phrase`IAPWS viscosity and density, from CoolProp. At ${createAmount('temperature', 60)} the viscosity is the customary ${createAmount('number', 1.13)} × 10⁻⁶ m²/s.`,
  },
  {
    subject: 'Pressure and temperature ratings',
    description:
      'Makers’ tables from Charlotte, Harvel, Uponor and others, and the Plastic Pipe and Fittings Association. Inch HDPE is rated as the weaker resin, and its temperature factors are the least certain. The rating printed on your pipe comes first.',
  },
  {
    subject: 'Equipment',
    description:
      'Engineering ToolBox for horsepower and The Driller for drawdown. Makers’ guidance from Caleffi for valves and Franklin Electric for run time. Meter losses are from one chart of the AWWA limits.',
  },
];
