import type { LocalDate } from '../localDate';

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function compareDates(first: LocalDate, second: LocalDate): number {
  return Number(first > second) - Number(first < second);
}
