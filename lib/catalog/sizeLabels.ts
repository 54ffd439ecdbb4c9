const FRACTION_LABELS: Record<number, string> = {
  0.25: '1/4',
  0.375: '3/8',
  0.5: '1/2',
  0.625: '5/8',
  0.75: '3/4',
};

/** 1.25 becomes "1-1/4", which is also the id of that inch size. */
export function formatTradeSize(nominalSizeIn: number): string {
  return [Math.floor(nominalSizeIn), FRACTION_LABELS[nominalSizeIn % 1]].filter(Boolean).join('-');
}

/** 1.25 becomes "1-1/4″". */
export function formatInchSize(nominalSizeIn: number): string {
  return `${formatTradeSize(nominalSizeIn)}″`;
}
