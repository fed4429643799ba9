import { MS_PER_SECOND } from '@/shared/domain/localDate';

import { getDistanceMeters } from './haversine';
import type { Position } from './run';

export const MAX_SPEED_METERS_PER_SECOND = 12;
/** A longer interval between two fixes is a signal gap. */
export const MIN_GAP_MS = 10_000;
/** About the world record pace for 10 km. A higher speed is possible, but doubtful. */
const MAX_RUNNING_SPEED_METERS_PER_SECOND = 6;
const MAX_REPAIRABLE_SPAN_MS = 30_000;
const REPAIR_FIX_COUNT = 3;
// Keeps a speed of exactly 12 m/s despite floating-point error in the haversine distance.
const DISTANCE_EPSILON_METERS = 1e-6;

export interface TimedPosition extends Position {
  t: number;
}

type StepKind = 'continuous' | 'gap' | 'doubtfulGap' | 'impossible';

/** Returns metres per second. */
export function getSpeed(from: TimedPosition, to: TimedPosition): number {
  return (
    ((getDistanceMeters(from, to) - DISTANCE_EPSILON_METERS) * MS_PER_SECOND) / (to.t - from.t)
  );
}

export function classifyStep(from: TimedPosition, to: TimedPosition): StepKind {
  const durationMs = to.t - from.t;
  const speed = getSpeed(from, to);
  if (durationMs <= 0 || speed > MAX_SPEED_METERS_PER_SECOND) {
    return 'impossible';
  }
  if (durationMs < MIN_GAP_MS) {
    return 'continuous';
  }
  return speed > MAX_RUNNING_SPEED_METERS_PER_SECOND ? 'doubtfulGap' : 'gap';
}

/** Consecutive fixes, and the kept fix that precedes them. A segment's first have no anchor. */
export interface FixSequence<Fix> {
  anchor: Fix | undefined;
  fixes: Fix[];
}

/**
 * Applies the time and speed rules to the fixes of one segment, one at a time.
 *
 * The stretch that starts the segment, or follows a gap, may itself be wrong. While it spans at
 * most 30 s, three later fixes replace it if they contradict it, but agree with each other at a
 * running speed, and with the track before it.
 */
export function createFixRepair<Fix extends TimedPosition>() {
  let lastFix: Fix | undefined;
  let stretch: { anchor: Fix | undefined; startedAt: number } = { anchor: undefined, startedAt: 0 };
  let replacement: FixSequence<Fix> | null = null;

  function updateReplacement(previousFix: Fix, fix: Fix, step: StepKind) {
    const candidate = replacement?.fixes.at(-1);
    if (replacement && candidate && (step === 'impossible' || candidate === previousFix)) {
      if (fix.t <= candidate.t) {
        return;
      }
      if (getSpeed(candidate, fix) <= MAX_RUNNING_SPEED_METERS_PER_SECOND) {
        replacement.fixes.push(fix);
        return;
      }
    }
    const { anchor, startedAt } = stretch;
    const canReplace =
      (step === 'impossible' || step === 'doubtfulGap') &&
      previousFix.t - startedAt <= MAX_REPAIRABLE_SPAN_MS &&
      (!anchor || classifyStep(anchor, fix) !== 'impossible');
    replacement = canReplace ? { anchor, fixes: [fix] } : null;
  }

  return {
    /** Returns the fixes that now follow `anchor` in the track, or null if `fix` is discarded. */
    addFix(fix: Fix): FixSequence<Fix> | null {
      const previousFix = lastFix;
      const step = previousFix ? classifyStep(previousFix, fix) : 'gap';
      if (previousFix) {
        updateReplacement(previousFix, fix, step);
      }
      if (replacement?.fixes.length === REPAIR_FIX_COUNT) {
        const repair = replacement;
        stretch = { anchor: repair.anchor, startedAt: (repair.fixes[0] ?? fix).t };
        replacement = null;
        lastFix = fix;
        return repair;
      }
      if (step === 'impossible') {
        return null;
      }
      if (step !== 'continuous') {
        stretch = { anchor: previousFix, startedAt: fix.t };
      }
      lastFix = fix;
      return { anchor: previousFix, fixes: [fix] };
    },

    /** Returns the time of the last kept fix that is neither contradicted nor alone after a gap. */
    getConfirmedTime(): number {
      if (replacement) {
        return replacement.anchor?.t ?? -Infinity;
      }
      const isAloneAfterGap = lastFix?.t === stretch.startedAt;
      return (isAloneAfterGap ? stretch.anchor : lastFix)?.t ?? -Infinity;
    },
  };
}

/** Removes the elements of `keptFixes` that follow the anchor of `sequence`, and appends its fixes. */
export function applyFixSequence<Fix>(keptFixes: Fix[], { anchor, fixes }: FixSequence<Fix>): void {
  keptFixes.length = anchor === undefined ? 0 : keptFixes.lastIndexOf(anchor) + 1;
  keptFixes.push(...fixes);
}

/** Returns the fixes of one segment that `createFixRepair` keeps, in the given order. */
export function removeWrongFixes<Fix extends TimedPosition>(fixes: readonly Fix[]): Fix[] {
  const repair = createFixRepair<Fix>();
  const keptFixes: Fix[] = [];
  for (const fix of fixes) {
    const sequence = repair.addFix(fix);
    if (sequence) {
      applyFixSequence(keptFixes, sequence);
    }
  }
  return keptFixes;
}
