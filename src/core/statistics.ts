export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Nearest rank: 50 is the median and 100 the maximum. NaN if there are no values. */
export function getPercentile(
  values: readonly number[],
  percent: number,
): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.ceil((values.length * percent) / 100) - 1] ?? NaN;
}

/** The difference between each value and the one before it. */
export function getDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? NaN));
}

export interface Point {
  x: number;
  y: number;
}

export interface Line {
  slope: number;
  intercept: number;
}

export interface FittedLine extends Line {
  rmsError: number;
  /** Half the width of the slope's 95% confidence interval. Null for two points. */
  slopeMargin: number | null;
}

/** Approximates the 97.5% quantile of Student's t distribution to 3%. */
function getStudentQuantile(degreesOfFreedom: number): number {
  return 1.96 + 2.8 / degreesOfFreedom + 8 / degreesOfFreedom ** 3;
}

/** Least squares. `points` must have at least two distinct values of `x`. */
export function fitLine(points: readonly Point[]): FittedLine {
  const meanX = getMean(points.map(({ x }) => x));
  const meanY = getMean(points.map(({ y }) => y));
  const varianceX = getMean(points.map(({ x }) => (x - meanX) ** 2));
  const slope =
    getMean(points.map(({ x, y }) => (x - meanX) * (y - meanY))) / varianceX;
  const intercept = meanY - slope * meanX;

  const degreesOfFreedom = points.length - 2;
  const meanSquaredError = getMean(
    points.map(({ x, y }) => (y - intercept - slope * x) ** 2),
  );
  const slopeError = Math.sqrt(meanSquaredError / varianceX / degreesOfFreedom);
  return {
    slope,
    intercept,
    rmsError: Math.sqrt(meanSquaredError),
    slopeMargin:
      degreesOfFreedom > 0
        ? getStudentQuantile(degreesOfFreedom) * slopeError
        : null,
  };
}
