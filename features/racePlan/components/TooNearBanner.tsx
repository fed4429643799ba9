import { Banner } from '@/shared/components/Banner';
import { MIN_PLAN_DAY_COUNT } from '@/shared/domain/racePlan/planRules';
import { SHORT_RACE_NAMES, type PlanChoices } from '@/shared/domain/racePlan/racePlan';
import { findAlternatives, type PlanRequest } from '@/shared/domain/racePlan/readiness';
import { countDaysBetween } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { usePlanText } from '../usePlanText';

interface TooNearBannerProps {
  request: PlanRequest;
  onChange: (changes: Partial<Pick<PlanChoices, 'race' | 'raceDate'>>) => void;
}

/** Says that the race leaves too little time, and offers what would leave enough. */
export function TooNearBanner({ request, onChange }: TooNearBannerProps) {
  const { formatter } = useLocalContext();
  const { formatDistance } = usePlanText();
  const { shorterRace, laterDate } = findAlternatives(request);
  const isTooShort = countDaysBetween(request.startDate, request.raceDate) < MIN_PLAN_DAY_COUNT;
  const actions = [
    laterDate === null
      ? null
      : {
          label: `Race on ${formatter.formatDate(laterDate, 'dayMonthShort')}`,
          onPress: () => onChange({ raceDate: laterDate }),
        },
    shorterRace === null
      ? null
      : {
          label: `${SHORT_RACE_NAMES[shorterRace]} instead`,
          onPress: () => onChange({ race: shorterRace }),
        },
  ];
  return (
    <Banner
      tone="warning"
      icon="clock"
      title="That date is too near"
      message={
        isTooShort
          ? 'A plan needs at least three weeks before the race.'
          : `Building up safely from ${formatDistance(request.startingMeters)} a week takes longer.`
      }
      actions={actions.filter((action) => action !== null)}
    />
  );
}
