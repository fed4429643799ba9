import type { RunType } from '@/shared/domain/runs/run';

/** A `RunType`, or the words for a sport that is not imported, such as "cycling". */
export type Sport = RunType | { name: string };

// GPX has no list of types, so any other text counts as undeclared. The first match decides. The
// numbers and the German words are Strava's.
const SPORT_PATTERNS: readonly [pattern: RegExp, sport: Sport][] = [
  [/wheelchair|rollstuhl/, { name: 'wheelchair exercise' }],
  [
    /\b(alpine|nordic|roller|backcountry)?ski(ing|tour)?\b|snowboard|langlauf|^(2|3|7|8|12)$/,
    { name: 'a snow sport' },
  ],
  [/skat(e|ing)|eislauf|schlittschuh|^(5|6)$/, { name: 'skating' }],
  [/walk|hik|trek|mountaineering|snowshoe|spazier|wander|gehen|schneeschuh|^(4|10)$/, 'walk'],
  [/run|jog|treadmill|orienteering|lauf|^9$/, 'run'],
  [/motor|driv|\bcar\b/, { name: 'driving' }],
  [
    /cycl|bik(e|ing)|\b(virtual|gravel)?rid(e|ing)|mtb|bmx|rad ?fahr|fahrt\b|^(1|17|18)$/,
    { name: 'cycling' },
  ],
  [/swim|schwimm|^16$/, { name: 'swimming' }],
  [/\brow(ing)?\b|kayak|canoe|paddl|sail|surf|boat|rudern/, { name: 'a water sport' }],
  [/\bfly|flight|airplane|glid/, { name: 'flying' }],
  [
    /weight|strength|crossfit|yoga|pilates|elliptical|stair|gewicht|kraft/,
    { name: 'a gym session' },
  ],
  [/soccer|football|fußball|tennis|golf/, { name: 'a ball sport' }],
];

const SAMSUNG_SPORTS: Partial<Record<number, Sport>> = {
  1001: 'walk',
  1002: 'run',
  13001: 'walk',
  11007: { name: 'cycling' },
  13004: { name: 'cycling' },
};

export function isOtherSport(sport: Sport | null): sport is { name: string } {
  return typeof sport === 'object' && sport !== null;
}

/** Returns the sport that the free text `type` names, or null if it is not understood. */
export function findSport(type: string): Sport | null {
  const words = type.toLowerCase().replace(/[_-]/g, ' ').trim();
  return SPORT_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** Reads `type` from a list of every sport, in which any but those done on foot is another sport. */
export function findListedSport(type: string): Sport {
  const sport = findSport(type);
  return sport === 'run' || sport === 'walk'
    ? sport
    : { name: type.toLowerCase().replaceAll('_', ' ') };
}

export function findSamsungSport(exerciseType: number): Sport | null {
  return SAMSUNG_SPORTS[exerciseType] ?? null;
}

/** `indoorSubSport` is one of `INDOOR_SUB_SPORTS`, which fitness equipment can have too. */
export function findFitSport(
  sport: string | undefined,
  indoorSubSport: string | undefined,
): Sport | null {
  const declaredSport =
    sport === undefined || ['generic', 'all'].includes(sport) ? null : findListedSport(sport);
  return typeof declaredSport !== 'string' && indoorSubSport
    ? findListedSport(indoorSubSport)
    : declaredSport;
}
