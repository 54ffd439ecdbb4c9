/** Where the bundled tables come from. docs/formulas.md has the detail. */
export const DATA_SOURCES: readonly { subject: string; description: string }[] = [
  {
    subject: 'Pipe bores',
    description:
      'ASTM and ASME sizes for new pipe, as published by the Hydraulic Institute, the fluids library, IPC Table E202.1 and makers. Most HDPE bores are derived from wall thickness. Cast iron, concrete and asbestos cement have no table, so check the actual bore.',
  },
  {
    subject: 'Fittings',
    description:
      'Crane TP-410 ratios. IPC Table E103.3(6) for soldered and E103.3(5) for threaded joints. Makers’ guidance from Spears for socket and Viega for insert fittings. HDPE borrows those two tables, unverified.',
  },
  {
    subject: 'Fixtures',
    description:
      'IPC Tables E103.3(2) and E103.3(3) for demand, and Table 604.3 for the pressure a fixture needs.',
  },
  {
    subject: 'Water',
    description:
      'IAPWS viscosity and density, from CoolProp. At 60\u00a0°F the viscosity is the customary 1.13 × 10⁻⁶ m²/s.',
  },
  {
    subject: 'Temperature ratings',
    description: 'The Plastic Pipe and Fittings Association, and makers’ guidance from Harvel.',
  },
  {
    subject: 'Equipment',
    description:
      'Engineering ToolBox for horsepower and The Driller for drawdown. Makers’ guidance from Caleffi for valves and Franklin Electric for run time.',
  },
];
