import { applyTitleDetails } from '../applyTitleDetails';
import { listDetailKinds, parseTaskTitle } from '../parseTaskTitle';

/** A Thursday. */
export const TODAY = '2027-01-21';
export const CONTEXT = {
  today: TODAY,
  lifeAreas: [
    { id: 'health', name: 'Health' },
    { id: 'projects', name: 'Side projects' },
    { id: 'family', name: 'Семья' },
  ],
  categories: [{ id: 'yoga', name: 'Yoga' }],
};

/** Returns the title and fields after every detail is applied. */
export function readTitle(typedTitle, defaultDate = TODAY) {
  const parsedTitle = parseTaskTitle(typedTitle, CONTEXT);
  return applyTitleDetails(parsedTitle, listDetailKinds(parsedTitle.details), defaultDate);
}
