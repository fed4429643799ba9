const FOOT_SPORTS = /run|jog|walk|hik|trek|treadmill|mountaineering|snowshoe|orienteering/;

// GPX has no list of types, so any other text counts as undeclared. The numbers are Strava's.
const OTHER_SPORTS: readonly [pattern: RegExp, sport: string][] = [
  [/motor|driv|\bcar\b/, 'driving'],
  [/cycl|bik(e|ing)|\b(virtual|gravel)?rid(e|ing)|mtb|bmx|^(1|17|18)$/, 'cycling'],
  [/swim|^16$/, 'swimming'],
  [/ski\b|skiing|snowboard|^(2|3|7|8|12)$/, 'a snow sport'],
  [/skat(e|ing)|^(5|6)$/, 'skating'],
  [/\brow(ing)?\b|kayak|canoe|paddl|sail|surf|boat/, 'a water sport'],
  [/\bfly|flight|airplane|glid/, 'flying'],
];

function toWords(type: string): string {
  return type.toLowerCase().replace(/[_-]/g, ' ').trim();
}

/** Returns the sport that the free text `type` names, if that sport is not done on foot. */
export function findOtherSport(type: string): string | null {
  const words = toWords(type);
  if (FOOT_SPORTS.test(words)) {
    return null;
  }
  return OTHER_SPORTS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** Returns the name of a FIT sport that is not done on foot. FIT lists every sport it knows. */
export function findOtherFitSport(sport: string, subSport: string): string | null {
  const words = toWords(sport);
  const isOnFoot =
    ['generic', 'all'].includes(sport) || FOOT_SPORTS.test(words) || isIndoorFitSport(subSport);
  return isOnFoot ? null : words;
}

export function isIndoorFitSport(subSport: string): boolean {
  return ['treadmill', 'indoor_running', 'indoor_walking'].includes(subSport);
}
