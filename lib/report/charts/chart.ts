import type { QuantityKind } from '../../units/amount';
import type { Phrase } from '../../units/phrase';

/** In base units. */
export interface ChartPoint {
  x: number;
  y: number;
}

export type SeriesColor = 'cold' | 'hot' | 'muted';

export interface ChartSeries {
  points: ChartPoint[];
  color: SeriesColor;
  isDashed: boolean;
  label: Phrase | null;
}

export interface ChartMarker {
  point: ChartPoint;
  shape: 'dot' | 'point' | 'ring';
  color: SeriesColor | 'danger' | 'text';
  label: Phrase | null;
}

/** A shaded range of one axis. A null bound is the edge of the plot. */
export interface ChartBand {
  axis: 'x' | 'y';
  from: number | null;
  to: number | null;
  tone: 'danger' | 'success';
  label: Phrase | null;
}

export interface Chart {
  title: string;
  /** The text equivalent. */
  description: Phrase;
  xKind: QuantityKind;
  yKind: QuantityKind;
  /** Follows the y unit above the axis: "of head". */
  yUnitSuffix: string | null;
  series: ChartSeries[];
  markers: ChartMarker[];
  bands: ChartBand[];
}
