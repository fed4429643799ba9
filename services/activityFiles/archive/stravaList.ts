import Papa from 'papaparse';

import { MAX_SPEED_METERS_PER_SECOND } from '@/shared/domain/runs/fixRepair';
import { yieldToEventLoop } from '@/shared/utils/processSlices';

import {
  addRecord,
  createActivity,
  createTotals,
  createTrackRecord,
  fillTotals,
  toTotal,
  type Activity,
  type DeviceTotals,
} from '../activity';
import { ImportError } from '../importError';
import { toRunName } from '../runName';
import { findSport, type Sport } from '../sports';
import { parseStravaDate, parseStravaNumber } from './stravaValues';

// Headers are translated and some occur twice, so columns are read by position.
const COLUMNS = { id: 0, date: 1, name: 2, type: 3, description: 4, elapsed: 5, distance: 6 };
const USUAL_FILE_COLUMN = 12;
/** Earlier exports have fewer columns before the file name, so these count from it. */
const TOTAL_COLUMN_OFFSETS = { elapsed: 3, moving: 4, meters: 5, gain: 8, heartRate: 19 };
const USED_COLUMN_COUNT = USUAL_FILE_COLUMN + TOTAL_COLUMN_OFFSETS.heartRate + 1;

const FILE_NAME = /^activities\/[^/\s]+$/;
/** A spreadsheet may write an id as 1,21E+10. */
const ACTIVITY_ID = /^\d[\d\s.,]*(E\+\d+)?$/i;
/** Without a JIT, this much takes about a frame. */
const CSV_CHUNK_LENGTH = 32 * 1024;

export interface StravaRow {
  /** Relative to the list's directory. Empty for an activity that was typed in. */
  fileName: string;
  name: string;
  sport: Sport | null;
  fields: string[];
  fileColumn: number;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('csvEncoding', { cause });
  }
}

function parseCsv(text: string): Promise<string[][]> {
  const rows: string[][] = [];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      skipEmptyLines: 'greedy',
      chunkSize: CSV_CHUNK_LENGTH,
      chunk({ data }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        data.forEach((row) =>
          rows.push(row.slice(0, USED_COLUMN_COUNT).map((field) => field.trim())),
        );
        parser.pause();
        yieldToEventLoop()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

function findFileColumn(rows: readonly string[][]): number {
  const isFileName = (field: string) => FILE_NAME.test(field);
  const row = rows.find((fields) => fields.some(isFileName));
  return row?.findLastIndex(isFileName) ?? Math.min(USUAL_FILE_COLUMN, (rows[0]?.length ?? 0) - 1);
}

function findStravaSport(type: string): Sport | null {
  return /^(workout|training)$/i.test(type) ? { name: 'a workout' } : findSport(type);
}

/** Reads the `activities.csv` of a Strava export. */
export async function readStravaList(bytes: Uint8Array): Promise<StravaRow[]> {
  // The parser expects one kind of line end, and an edited file can have several.
  const allRows = await parseCsv(decodeText(bytes).replace(/\r\n?/g, '\n'));
  const rows = allRows.filter((row) => ACTIVITY_ID.test(row[COLUMNS.id] ?? ''));
  const fileColumn = findFileColumn(rows);
  const hasDates = rows.some((row) => /\d:\d\d|\d{4}/.test(row[COLUMNS.date] ?? ''));
  if (allRows.length > 1 && (fileColumn <= COLUMNS.distance || !hasDates)) {
    throw new ImportError('csvLayout');
  }
  return rows.map((fields) => ({
    fileName: fields[fileColumn] ?? '',
    name: fields[COLUMNS.name] ?? '',
    sport: findStravaSport(fields[COLUMNS.type] ?? ''),
    fields,
    fileColumn,
  }));
}

/** Exports from before 2020 end at the file name, and their distance is in metres or kilometres. */
function readEarlyTotals({ fields }: StravaRow): DeviceTotals {
  const seconds = parseStravaNumber(fields[COLUMNS.elapsed]);
  const distance = parseStravaNumber(fields[COLUMNS.distance]);
  const isInMeters = distance * 1000 > seconds * MAX_SPEED_METERS_PER_SECOND;
  return {
    ...createTotals(),
    timerSeconds: toTotal(seconds),
    distanceMeters: toTotal(isInMeters ? distance : distance * 1000),
  };
}

function readTotals({ fields, fileColumn }: StravaRow): DeviceTotals {
  const readTotal = (name: keyof typeof TOTAL_COLUMN_OFFSETS) =>
    toTotal(parseStravaNumber(fields[fileColumn + TOTAL_COLUMN_OFFSETS[name]]));
  const elapsedSeconds = readTotal('elapsed');
  // A spreadsheet that expects a decimal comma reads 1428.0 as 14280.
  if (elapsedSeconds === 10 * parseStravaNumber(fields[COLUMNS.elapsed])) {
    throw new ImportError('csvValue', {
      detail: 'The list’s numbers have lost their decimal points.',
    });
  }
  return {
    timerSeconds: readTotal('moving') ?? elapsedSeconds,
    distanceMeters: readTotal('meters'),
    elevationGainMeters: readTotal('gain'),
    averageHeartRateBpm: readTotal('heartRate'),
  };
}

/** Gives `activity` the name and type that it has on Strava, and the totals that its file lacks. */
export function applyStravaRow(activity: Activity, row: StravaRow): Activity {
  const hasTotals =
    activity.totals.timerSeconds !== null && activity.totals.distanceMeters !== null;
  return {
    ...activity,
    name: toRunName(row.name) ?? activity.name,
    note: row.fields[COLUMNS.description] || activity.note,
    sport: row.sport ?? activity.sport,
    totals: hasTotals ? activity.totals : fillTotals(activity.totals, readTotals(row)),
  };
}

/** Returns the activity of a row that has no file. */
export function createStravaActivity(row: StravaRow): Activity {
  const activity = applyStravaRow(createActivity(), row);
  if (activity.totals.distanceMeters === null) {
    activity.totals = readEarlyTotals(row);
  }
  if (row.sport === null) {
    throw activity.totals.distanceMeters === null
      ? new ImportError('unknownSport')
      : new ImportError('csvType', { detail: `Its type is “${row.fields[COLUMNS.type]}”.` });
  }
  addRecord(activity, createTrackRecord(parseStravaDate(row.fields[COLUMNS.date] ?? '')));
  return activity;
}
