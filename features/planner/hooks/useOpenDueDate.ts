import type { LocalDate } from '@/shared/domain/localDate';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** Returns a function that opens the list of `dueDate`: that day on Today, or Someday for null. */
export function useOpenDueDate() {
  const navigation = useStackNavigation();
  return (dueDate: LocalDate | null) =>
    dueDate === null
      ? navigation.navigate('PlanAhead', { segment: 'someday' })
      : navigation.popTo('Tabs', { screen: 'Today', params: { date: dueDate } });
}
