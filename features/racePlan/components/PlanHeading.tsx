import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { countDaysBetween } from '@/shared/domain/localDate';
import { RACE_NAMES, type PlanChoices } from '@/shared/domain/racePlan/racePlan';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

interface PlanHeadingProps {
  plan: Pick<PlanChoices, 'race' | 'raceDate'>;
  subtitle: string | null;
}

export function PlanHeading({ plan: { race, raceDate }, subtitle }: PlanHeadingProps) {
  const { today, formatter } = useLocalContext();
  const dayCount = countDaysBetween(today, raceDate);
  const dateText = formatter.formatRelativeDate(raceDate, 'long');
  return (
    <View>
      <Text variant="overline" color="accentText">
        {dayCount > 1 ? `${dateText} · ${formatter.formatCount(dayCount, 'day')}` : dateText}
      </Text>
      <Text role="heading" variant="display">
        {RACE_NAMES[race]}
      </Text>
      {subtitle !== null && <Text color="textSecondary">{subtitle}</Text>}
    </View>
  );
}
