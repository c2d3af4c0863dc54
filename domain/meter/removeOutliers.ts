import {
  createStep,
  getSeparationM,
  getSpeedMps,
  getTurnAngle,
  isGap,
  listSteps,
  NOMINAL_INTERVAL_S,
  type Fix,
  type Step,
} from '@/domain/meter/track';
import { calculateMedian, calculateQuantile } from '@/domain/statistics';

/** A step is a jump if its speed exceeds SPEED_MARGIN_MPS + SPEED_FACTOR × the speed of the steps around it. */
const SPEED_MARGIN_MPS = 15;
const SPEED_FACTOR = 1.6;
const SPEED_WINDOW_STEP_COUNT = 14;
/** Below the median, so that the local speed holds when most steps in the window touch an outlier. */
const SPEED_QUANTILE = 0.3;
/** A vehicle may reach this speed during a gap, however slow it was before. */
const GAP_SPEED_MPS = 25;
const MAX_VEHICLE_SPEED_MPS = 50;
const MIN_CONFIRMING_STEP_COUNT = 3;

/** Costs are in units of one kept fix. */
const EXCESS_M_PER_FIX = 15;
const RUN_COST_PER_JUMP = 0.75;
const MAX_JUMP_COST = 75;
const MAX_SKIPPED_RUN_COUNT = 40;

const SPIKE_TURN_ANGLE = (110 * Math.PI) / 180;
const MIN_SPIKE_SPEED_MPS = 10;
const MIN_SPIKE_M = 30;

/** The track has returned from a jump if it resumes within this share of the jump's length. */
const MAX_RETURN_OFFSET_RATIO = 0.4;
/** A run of identical positions is more likely to be a cell tower's. */
const MAX_FROZEN_RETURN_OFFSET_RATIO = 1;
/** The mean speed across a gap seldom exceeds this quantile of the track's speeds. */
const GAP_SPEED_QUANTILE = 0.7;
const MIN_OUTAGE_INTERVAL_COUNT = 8;
const MAX_ISOLATED_FIX_DETOUR_RATIO = 1.25;

interface CheckedStep {
  step: Step;
  maxSpeedMps: number;
  isJump: boolean;
}

/** Consecutive fixes with no jump or gap between them. */
interface Run {
  fixes: Fix[];
  first: Fix;
  last: Fix;
  /** The first of the trailing fixes that share one position. */
  frozenSince: Fix;
  /** The speed limit of the step into the run. */
  maxSpeedMps: number;
  boundingJumpCount: number;
}

/** A selection of runs that ends with `run`. */
interface Chain {
  run: Run;
  score: number;
  previous?: Chain;
}

function calculateMaxSpeedMps(speedsMps: readonly number[]): number {
  return SPEED_MARGIN_MPS + SPEED_FACTOR * calculateQuantile(speedsMps, SPEED_QUANTILE);
}

function calculateExcessM(step: Step, maxSpeedMps: number): number {
  const speedMps = isGap(step) ? Math.max(GAP_SPEED_MPS, maxSpeedMps) : maxSpeedMps;
  return Math.max(0, step.distanceM - speedMps * Math.max(NOMINAL_INTERVAL_S, step.durationS));
}

/** Several similar steps in a row are a fast stretch of road, which outliers do not imitate. */
function isInSteadyStretch(steps: readonly Step[], step: Step, index: number): boolean {
  const isSimilar = (offset: number): boolean => {
    const other = steps[index + offset];
    return other !== undefined && getSeparationM(step, other) < step.distanceM / 3;
  };
  return isSimilar(-1) ? isSimilar(-2) || isSimilar(1) : isSimilar(1) && isSimilar(2);
}

/** The speed limit follows the track's own speed, so a track that is consistently fast has no jumps. */
function checkSteps(steps: readonly Step[]): CheckedStep[] {
  const speedsMps = steps.map(getSpeedMps);
  const trackMaxSpeedMps = Math.max(MAX_VEHICLE_SPEED_MPS, calculateMaxSpeedMps(speedsMps));
  return steps.map((step, index) => {
    if (calculateExcessM(step, SPEED_MARGIN_MPS) === 0)
      return { step, maxSpeedMps: SPEED_MARGIN_MPS, isJump: false };
    // The adjacent steps are left out, because they share a fix with this one.
    const localSpeedsMps = speedsMps
      .slice(Math.max(0, index - SPEED_WINDOW_STEP_COUNT), Math.max(0, index - 1))
      .concat(speedsMps.slice(index + 2, index + SPEED_WINDOW_STEP_COUNT + 1));
    const maxSpeedMps = Math.min(trackMaxSpeedMps, calculateMaxSpeedMps(localSpeedsMps));
    return {
      step,
      maxSpeedMps,
      isJump: calculateExcessM(step, maxSpeedMps) > 0 && !isInSteadyStretch(steps, step, index),
    };
  });
}

function createRun(fix: Fix, maxSpeedMps: number, boundingJumpCount: number): Run {
  return { fixes: [fix], first: fix, last: fix, frozenSince: fix, maxSpeedMps, boundingJumpCount };
}

function splitIntoRuns(firstFix: Fix, checkedSteps: readonly CheckedStep[]): Run[] {
  let run = createRun(firstFix, 0, 0);
  const runs = [run];
  for (const { step, maxSpeedMps, isJump } of checkedSteps) {
    if (isJump || isGap(step)) {
      run.boundingJumpCount += Number(isJump);
      run = createRun(step.to, maxSpeedMps, Number(isJump));
      runs.push(run);
    } else {
      run.fixes.push(step.to);
      run.last = step.to;
      if (step.distanceM > 0) run.frozenSince = step.to;
    }
  }
  return runs;
}

/** Removes each stationary run that the track jumps to and back from, as between two Wi-Fi positions. */
function removeExcursions(runs: readonly Run[]): Run[] {
  return runs.filter(({ first, last, frozenSince, fixes, boundingJumpCount }, index) => {
    const [previous, next] = [runs[index - 1], runs[index + 1]];
    if (!previous || !next || boundingJumpCount < 2) return true;
    const isFrozen = frozenSince === first && last !== first;
    const maxReturnOffsetM =
      (isFrozen ? MAX_FROZEN_RETURN_OFFSET_RATIO : MAX_RETURN_OFFSET_RATIO) *
      Math.min(getSeparationM(previous.last, first), getSeparationM(last, next.first));
    return (
      getSeparationM(previous.last, next.first) > maxReturnOffsetM ||
      fixes.some((fix) => getSeparationM(first, fix) > MIN_SPIKE_M)
    );
  });
}

function calculateTransitionCost(from: Run, to: Run): number {
  // A receiver that loses signal may repeat its last position and then catch up in one step.
  const origin = to.fixes.length > MIN_CONFIRMING_STEP_COUNT ? from.frozenSince : from.last;
  return calculateExcessM(createStep(origin, to.first), to.maxSpeedMps) / EXCESS_M_PER_FIX;
}

/** Keeps the runs that hold the most fixes, less the cost of the implausible moves between them. */
function selectConsistentFixes(runs: readonly Run[], maxTransitionCost: number): Fix[] {
  const chains: Chain[] = [];
  let bestChain: Chain | undefined;
  for (const run of runs) {
    const runScore = run.fixes.length - RUN_COST_PER_JUMP * run.boundingJumpCount;
    let chain: Chain = { run, score: runScore };
    for (const previous of chains.slice(-MAX_SKIPPED_RUN_COUNT).concat(bestChain ?? [])) {
      const score =
        previous.score + runScore - Math.min(maxTransitionCost, calculateTransitionCost(previous.run, run));
      if (score > chain.score) chain = { run, score, previous };
    }
    chains.push(chain);
    if (!bestChain || chain.score > bestChain.score) bestChain = chain;
  }
  const selectedRuns: Run[] = [];
  for (let chain = bestChain; chain; chain = chain.previous) selectedRuns.push(chain.run);
  return selectedRuns.reverse().flatMap(({ fixes }) => fixes);
}

/** Removes single fixes at which the track doubles back faster than a vehicle can turn. */
function removeSpikes(fixes: readonly Fix[]): Fix[] {
  const steps = listSteps(fixes);
  const isFast = (step: Step): boolean =>
    step.distanceM >
    Math.max(MIN_SPIKE_M, (isGap(step) ? GAP_SPEED_MPS : MIN_SPIKE_SPEED_MPS) * step.durationS);
  return fixes.filter((_, index) => {
    const [incoming, outgoing] = [steps[index - 1], steps[index]];
    if (!incoming || !outgoing || !isFast(incoming) || !isFast(outgoing)) return true;
    return Math.abs(getTurnAngle(incoming, outgoing)) < SPIKE_TURN_ANGLE;
  });
}

/** Removes a fix beside a gap that implies a fast detour. Without satellites, phones report a cell tower. */
function removeIsolatedDetours(fixes: readonly Fix[]): readonly Fix[] {
  const steps = listSteps(fixes);
  const minOutageS = MIN_OUTAGE_INTERVAL_COUNT * calculateMedian(steps.map(({ durationS }) => durationS));
  const maxSpeedMps = calculateQuantile(steps.map(getSpeedMps), GAP_SPEED_QUANTILE);
  return fixes.filter((_, index) => {
    const [incoming, outgoing] = [steps[index - 1], steps[index]];
    if (!incoming || !outgoing) return true;
    const direct = createStep(incoming.from, outgoing.to);
    return (
      direct.durationS < minOutageS ||
      incoming.distanceM + outgoing.distanceM <=
        Math.max(MAX_ISOLATED_FIX_DETOUR_RATIO * direct.distanceM, maxSpeedMps * direct.durationS)
    );
  });
}

export function removeOutliers(allFixes: readonly Fix[]): Fix[] {
  const fixes = removeIsolatedDetours(allFixes);
  const checkedSteps = checkSteps(listSteps(fixes));
  // With fewer plausible steps there is no evidence of which side of a jump is wrong.
  if (!fixes[0] || checkedSteps.filter(({ isJump }) => !isJump).length < MIN_CONFIRMING_STEP_COUNT) {
    return removeSpikes(fixes);
  }
  const runs = removeExcursions(splitIntoRuns(fixes[0], checkedSteps));
  const consistentFixes = selectConsistentFixes(runs, Infinity);
  const [startS = 0, endS = 0] = [consistentFixes[0]?.timeS, consistentFixes.at(-1)?.timeS];
  const truncatedFixCount = fixes.filter(({ timeS }) => timeS < startS || timeS > endS).length;
  // A jump that never returns is kept if each side holds over a quarter of the track: the vehicle did get there.
  const maxTransitionCost = Math.min(MAX_JUMP_COST, fixes.length / 4);
  return removeSpikes(
    truncatedFixCount > maxTransitionCost ? selectConsistentFixes(runs, maxTransitionCost) : consistentFixes,
  );
}
