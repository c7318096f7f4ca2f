export function KanaChartScreen(): null {
  return null;
}
