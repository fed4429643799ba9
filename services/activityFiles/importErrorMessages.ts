/** The reasons that the user reads when a file or one of its activities is rejected. */
export const IMPORT_ERROR_MESSAGES = {
  tooLarge: 'This file is larger than 50 MB.',
  fitTooLarge: 'This FIT file is larger than 5 MB. Export the activity as TCX or GPX instead.',
  empty: 'This file is empty. Export it again.',
  zipArchive: 'This is a ZIP archive. Unzip it, then choose the files inside.',
  unknownFormat: 'This isn’t a GPX, TCX or FIT file.',
  corrupt: 'This file is damaged or incomplete. Export it again.',
  unreadable: 'This file couldn’t be opened. Download it to your phone, then try again.',
  noActivity: 'This file has no recorded activity. It may be a planned route or workout.',
  noTimes: 'This file has no usable times. It may be a planned route, not a recording.',
  noDistance: 'This activity has no usable GPS points and no distance.',
  tooShort: 'This activity is shorter than 100 m or 1 minute.',
  tooLong: 'This activity lasts more than 7 days, so its times can’t be right.',
  tooFast: 'This activity’s distance and time are too fast for a run.',
  future: 'This activity is dated in the future. Check the date on your phone.',
  notSaved: 'This run wasn’t saved. Check that your phone has free space, then try again.',
};

export function getOtherSportErrorMessage(sport: string): string {
  return `This activity is marked as ${sport}. Only runs, walks and hikes can be imported.`;
}
