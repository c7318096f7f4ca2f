import { useWindowDimensions } from 'react-native';

import type { Axis } from '../../domain/chartAxis';
import { GUTTER } from '../../theme/tokens';

/** Axis labels have a fixed space, so they grow less with the system font scale. */
export const MAX_LABEL_FONT_SCALE = 1.15;

/** Any value above zero is drawn at least this high. */
export const MIN_BAR_HEIGHT = 3;

const VALUE_LABEL_WIDTH = 40;
const AXIS_HEIGHT = 104;
/** Above and below the axis, for the points that lie on its ends. */
const PLOT_PADDING = 8;

export interface ChartLayout {
  axis: Axis;
  width: number;
  height: number;
  columnWidth: number;
  /** The horizontal centre of a day's column. */
  getX: (dayIndex: number) => number;
  getY: (value: number) => number;
}

export function useChartLayout(dayCount: number, axis: Axis): ChartLayout {
  const width = useWindowDimensions().width - 2 * GUTTER - VALUE_LABEL_WIDTH;
  const columnWidth = width / dayCount;
  return {
    axis,
    width,
    height: AXIS_HEIGHT + 2 * PLOT_PADDING,
    columnWidth,
    getX: (dayIndex) => (dayIndex + 0.5) * columnWidth,
    getY: (value) => PLOT_PADDING + (AXIS_HEIGHT * (axis.max - value)) / (axis.max - axis.min),
  };
}
