import { UserError } from '@/shared/utils/errors';

/** The reasons that the user reads when a file or one of its activities is rejected. */
export const IMPORT_ERROR_MESSAGES = {
  tooLarge: 'This file is larger than 50 MB.',
  empty: 'This file is empty. Export it again.',
  unknownFormat: 'This isn’t a GPX, TCX, FIT or ZIP file.',
  corrupt: 'This file is damaged or incomplete. Export it again.',
  unreadable: 'This file couldn’t be opened. Check that your phone has free space, then try again.',
  noActivity: 'This file has no recorded activity. It may be a planned route or workout.',
  noTimes: 'This file has no usable times. It may be a planned route, not a recording.',
  noDistance: 'This activity has no usable GPS points and no distance.',
  otherSport: 'Only runs, walks and hikes can be imported.',
  unknownSport:
    'This activity has no route and isn’t marked as a run or walk, so it may be a swim or a gym session.',
  tooShort: 'This activity is shorter than 100 m or 1 minute.',
  tooLong: 'This activity lasts more than 7 days, so its times can’t be right.',
  tooFast: 'This activity is too fast for a run. It may be a ride.',
  future: 'This activity is dated in the future. Check the date on your phone.',
  notSaved: 'This run wasn’t saved. Check that your phone has free space, then try again.',

  archiveTooLarge: 'This archive is larger than 64 GB.',
  tooManyMembers: 'This archive holds more than 200,000 files.',
  nestedTooDeep: 'This archive is packed inside more than two others. Unzip it first.',
  expandsTooMuch: 'This archive expands to over 200 times its size, which no real export does.',
  encrypted: 'This archive has a password. Unzip it, then choose the files inside.',
  unknownCompression:
    'This file is packed in a way that Daystride can’t read. Unzip it, then choose it again.',
  noArchivedActivity: 'This archive has no runs, walks or hikes.',
  csvEncoding:
    'This list isn’t saved as UTF-8, so names and manual runs are missing. Use the archive as Strava sent it.',
  csvLayout:
    'This list’s columns aren’t as Strava writes them, so names and manual runs are missing. Use the archive as Strava sent it.',
  csvType:
    'Daystride can’t tell whether that is a run. If it is, export again with Strava set to English.',
  csvValue: 'Use the archive as Strava sent it: a spreadsheet can change dates and numbers.',
};

export type ImportErrorCode = keyof typeof IMPORT_ERROR_MESSAGES;

export class ImportError extends UserError {
  readonly code: ImportErrorCode;

  /** `options.detail` is a sentence that the user reads before the message of `code`. */
  constructor(code: ImportErrorCode, options: ErrorOptions & { detail?: string } = {}) {
    super([options.detail, IMPORT_ERROR_MESSAGES[code]].filter(Boolean).join(' '), options);
    this.code = code;
  }
}
