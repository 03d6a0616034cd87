/** A multivariate normal distribution: the state of a Kalman filter. */
export interface Gaussian {
  mean: number[];
  /** Row by row. */
  covariance: number[];
}

/** One component of a mixture. Each operation multiplies `weight` by the likelihood of its input. */
export interface WeightedGaussian extends Gaussian {
  weight: number;
}

const SQRT_TWO_PI = Math.sqrt(2 * Math.PI);

/** Below this, the error of `getNormalProbability` would dominate the truncated moments. */
const MIN_TRUNCATED_PROBABILITY = 1e-4;

export function getNormalDensity(deviation: number, variance: number): number {
  return Math.exp((-0.5 * deviation * deviation) / variance) / (SQRT_TWO_PI * Math.sqrt(variance));
}

/** The standard normal distribution function (Abramowitz and Stegun 26.2.17, error under 1e-7). */
function getNormalProbability(z: number): number {
  const t = 1 / (1 + 0.2316419 * Math.abs(z));
  const series =
    t *
    (0.31938153 + t * (-0.356563782 + t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  const tail = getNormalDensity(z, 1) * series;
  return z > 0 ? 1 - tail : tail;
}

export function getVariance({ mean, covariance }: Gaussian, index: number): number {
  return covariance[index * mean.length + index];
}

/** Adds `meanScale * vector` to the mean and subtracts `covarianceScale * vector * vectorᵀ`. */
function applyRankOneUpdate(
  prior: WeightedGaussian,
  vector: number[],
  meanScale: number,
  covarianceScale: number,
  likelihood: number,
): WeightedGaussian {
  const size = vector.length;
  const mean = prior.mean.slice();
  const covariance = prior.covariance.slice();
  for (let row = 0, index = 0; row < size; row++) {
    mean[row] += meanScale * vector[row];
    const rowScale = covarianceScale * vector[row];
    for (let column = 0; column < size; column++) covariance[index++] -= rowScale * vector[column];
  }
  return { mean, covariance, weight: prior.weight * likelihood };
}

/** The Kalman update for the measurement `coefficients · state + noise = value`. */
export function observeValue(
  prior: WeightedGaussian,
  coefficients: number[],
  value: number,
  noiseVariance: number,
): WeightedGaussian {
  const { mean, covariance } = prior;
  const size = coefficients.length;
  const crossCovariance: number[] = [];
  let innovation = value;
  let variance = noiseVariance;
  for (let row = 0, index = 0; row < size; row++) {
    let sum = 0;
    for (let column = 0; column < size; column++) sum += covariance[index++] * coefficients[column];
    crossCovariance.push(sum);
    innovation -= coefficients[row] * mean[row];
    variance += coefficients[row] * sum;
  }
  const likelihood = getNormalDensity(innovation, variance);
  return applyRankOneUpdate(
    prior,
    crossCovariance,
    innovation / variance,
    1 / variance,
    likelihood,
  );
}

/** Conditions on `min <= state[index] <= max`; null if that is next to impossible. */
export function truncateGaussian(
  prior: WeightedGaussian,
  index: number,
  min: number,
  max: number,
): WeightedGaussian | null {
  const size = prior.mean.length;
  const variance = getVariance(prior, index);
  const sigma = Math.sqrt(variance);
  const lower = Math.max(-8, (min - prior.mean[index]) / sigma);
  const upper = Math.min(8, (max - prior.mean[index]) / sigma);
  const probability = getNormalProbability(upper) - getNormalProbability(lower);
  if (probability < MIN_TRUNCATED_PROBABILITY) return null;

  const lowerDensity = getNormalDensity(lower, 1) / probability;
  const upperDensity = getNormalDensity(upper, 1) / probability;
  const shift = lowerDensity - upperDensity;
  const varianceLoss = Math.min(0.999, shift * shift + upper * upperDensity - lower * lowerDensity);
  const row = prior.covariance.slice(index * size, (index + 1) * size);
  return applyRankOneUpdate(prior, row, shift / sigma, varianceLoss / variance, probability);
}

/** The Kalman prediction for `state[i] = factors[i] * state[i] + offsets[i] + noise`. */
export function transformGaussian(
  prior: WeightedGaussian,
  factors: number[],
  offsets: number[],
  noiseVariances: number[],
): WeightedGaussian {
  const size = factors.length;
  const mean = prior.mean.slice();
  const covariance = prior.covariance.slice();
  for (let row = 0; row < size; row++) {
    mean[row] = factors[row] * mean[row] + offsets[row];
    for (let column = 0; column < size; column++) {
      covariance[row * size + column] *= factors[row] * factors[column];
    }
    covariance[row * size + row] += noiseVariances[row];
  }
  return { mean, covariance, weight: prior.weight };
}

/** A distribution of independent variables. */
export function createGaussian(
  mean: number[],
  variances: number[],
  weight: number,
): WeightedGaussian {
  const size = mean.length;
  const covariance: number[] = [];
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++)
      covariance.push(row === column ? variances[row] : 0);
  }
  return { mean, covariance, weight };
}

export function scaleWeight(gaussian: WeightedGaussian, factor: number): WeightedGaussian {
  return { mean: gaussian.mean, covariance: gaussian.covariance, weight: gaussian.weight * factor };
}

/** The single component with the weight, mean and covariance of the mixture of `a` and `b`. */
export function mergeGaussians(a: WeightedGaussian, b: WeightedGaussian): WeightedGaussian {
  const size = a.mean.length;
  const weight = a.weight + b.weight;
  const share = b.weight / weight;
  const mean = a.mean.slice();
  const covariance = a.covariance.slice();
  for (let row = 0; row < size; row++) {
    const rowDifference = b.mean[row] - a.mean[row];
    mean[row] += share * rowDifference;
    for (let column = 0; column < size; column++) {
      const index = row * size + column;
      const spread = (1 - share) * rowDifference * (b.mean[column] - a.mean[column]);
      covariance[index] += share * (b.covariance[index] - a.covariance[index] + spread);
    }
  }
  return { mean, covariance, weight };
}
