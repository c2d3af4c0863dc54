import { createStep, type Fix } from '@/domain/meter/track';
import { calculateMedian } from '@/domain/statistics';

/** The process noise of the constant-velocity model, in m²/s³. */
const ACCELERATION_NOISE = 1;
const INITIAL_VARIANCE = 1e6;
const NOISE_WINDOW_FIX_COUNT = 16;
/** The sideways deviation that bends in the road explain, per square second between fixes. */
const ROAD_DEVIATION_MPS2 = 0.12;
/** Measurement noise is deviation × this ÷ speed: the slower the vehicle, the more length GPS error adds. */
const NOISE_SCALE_MPS = 8;
/** The scale doubles at this deviation, because the length that noise adds grows faster than the noise. */
const HEAVY_DEVIATION_M = 20;
const SPEED_WINDOW_FIX_COUNT = 3;
const MIN_NOISE_M = 0.1;
const MAX_DEVIATION_M = 40;

/** The Kalman filter's estimate along one axis. */
interface Estimate {
  position: number;
  velocity: number;
  positionVariance: number;
  covariance: number;
  velocityVariance: number;
}

/** Returns how far `fix` lies to the side of the line between its neighbours, beyond what a bend explains. */
function calculateDeviationM(previous: Fix, fix: Fix, next: Fix): number {
  const chord = createStep(previous, next);
  const step = createStep(previous, fix);
  const deviationM = Math.abs(chord.x * step.y - chord.y * step.x) / Math.max(1, chord.distanceM);
  return deviationM - ROAD_DEVIATION_MPS2 * step.durationS * (chord.durationS - step.durationS);
}

function calculateLocalSpeedMps(fixes: readonly Fix[], fix: Fix, index: number): number {
  const before = createStep(fixes[index - SPEED_WINDOW_FIX_COUNT] ?? fixes[0] ?? fix, fix);
  const after = createStep(fix, fixes[index + SPEED_WINDOW_FIX_COUNT] ?? fixes.at(-1) ?? fix);
  return Math.max(1, (before.distanceM + after.distanceM) / Math.max(1, before.durationS + after.durationS));
}

/** Estimates each fix's error from the track itself, because phones often report no accuracy or a wrong one. */
function estimateNoiseM(fixes: readonly Fix[]): number[] {
  const deviationsM = fixes
    .slice(1, -1)
    .map((fix, index) => calculateDeviationM(fixes[index] ?? fix, fix, fixes[index + 2] ?? fix));
  return fixes.map((fix, index) => {
    const window = deviationsM.slice(
      Math.max(0, index - NOISE_WINDOW_FIX_COUNT),
      index + NOISE_WINDOW_FIX_COUNT,
    );
    const deviationM = Math.min(MAX_DEVIATION_M, calculateMedian(window));
    const scaleMps = NOISE_SCALE_MPS * (1 + Math.max(0, deviationM) / HEAVY_DEVIATION_M);
    return Math.max(MIN_NOISE_M, (deviationM * scaleMps) / calculateLocalSpeedMps(fixes, fix, index));
  });
}

function predictEstimate(estimate: Estimate, elapsedS: number): Estimate {
  const { position, velocity, positionVariance, covariance, velocityVariance } = estimate;
  return {
    position: position + velocity * elapsedS,
    velocity,
    positionVariance:
      positionVariance +
      elapsedS * (2 * covariance + elapsedS * (velocityVariance + (ACCELERATION_NOISE * elapsedS) / 3)),
    covariance: covariance + elapsedS * (velocityVariance + (ACCELERATION_NOISE * elapsedS) / 2),
    velocityVariance: velocityVariance + ACCELERATION_NOISE * elapsedS,
  };
}

function correctEstimate(prediction: Estimate, measuredPosition: number, noiseM: number): Estimate {
  const { position, velocity, positionVariance, covariance, velocityVariance } = prediction;
  const positionGain = positionVariance / (positionVariance + noiseM ** 2);
  const velocityGain = covariance / (positionVariance + noiseM ** 2);
  return {
    position: position + positionGain * (measuredPosition - position),
    velocity: velocity + velocityGain * (measuredPosition - position),
    positionVariance: (1 - positionGain) * positionVariance,
    covariance: (1 - positionGain) * covariance,
    velocityVariance: velocityVariance - velocityGain * covariance,
  };
}

/** Runs a Rauch-Tung-Striebel smoother along `axis` and writes the result into `fixes`. */
function smoothAxis(fixes: readonly Fix[], noisesM: readonly number[], axis: 'x' | 'y'): void {
  let estimate: Estimate = {
    position: fixes[0]?.[axis] ?? 0,
    velocity: 0,
    positionVariance: INITIAL_VARIANCE,
    covariance: 0,
    velocityVariance: INITIAL_VARIANCE,
  };
  const forwardPass = fixes.map((fix, index) => {
    const prediction = predictEstimate(estimate, fix.timeS - (fixes[index - 1] ?? fix).timeS);
    estimate = correctEstimate(prediction, fix[axis], noisesM[index] ?? MIN_NOISE_M);
    return { fix, filtered: estimate, intervalS: (fixes[index + 1] ?? fix).timeS - fix.timeS };
  });

  let { position, velocity } = estimate;
  for (const { fix, filtered, intervalS } of forwardPass.reverse()) {
    const predicted = predictEstimate(filtered, intervalS);
    const determinant = predicted.positionVariance * predicted.velocityVariance - predicted.covariance ** 2;
    const positionError = (position - predicted.position) / determinant;
    const velocityError = (velocity - predicted.velocity) / determinant;
    // The two terms are Fᵀ · P⁻¹ · error, for the transition matrix F and the predicted covariance P.
    const positionTerm = predicted.velocityVariance * positionError - predicted.covariance * velocityError;
    const velocityTerm =
      predicted.positionVariance * velocityError -
      predicted.covariance * positionError +
      intervalS * positionTerm;
    position =
      filtered.position + filtered.positionVariance * positionTerm + filtered.covariance * velocityTerm;
    velocity =
      filtered.velocity + filtered.covariance * positionTerm + filtered.velocityVariance * velocityTerm;
    fix[axis] = position;
  }
}

/** Smooths in proportion to the local noise, so that a clean track keeps its corners. */
export function smoothTrack(fixes: readonly Fix[]): Fix[] {
  const noisesM = estimateNoiseM(fixes);
  const smoothedFixes = fixes.map((fix) => ({ ...fix }));
  smoothAxis(smoothedFixes, noisesM, 'x');
  smoothAxis(smoothedFixes, noisesM, 'y');
  return smoothedFixes;
}
