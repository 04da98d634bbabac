export function roundDecimal(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function roundPosition([x, y]: [number, number], decimalCount: number): [number, number] {
  return [roundDecimal(x, decimalCount), roundDecimal(y, decimalCount)];
}
