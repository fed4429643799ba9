import { loadStoredPoints } from '@/dev/testing/loadStoredPoints';

/** Queries that return a row for each violation of a rule. */
const VIOLATION_QUERIES = {
  foreignKeys: 'PRAGMA foreign_key_check',
  constraints: "SELECT * FROM pragma_quick_check WHERE quick_check <> 'ok'",
  duplicateOccurrences: `SELECT seriesId FROM Task WHERE seriesId IS NOT NULL
    GROUP BY seriesId, occurrenceDate HAVING count(*) > 1`,
  movingTime: `SELECT id FROM Run WHERE state = 'saved' AND abs(movingSeconds -
    (SELECT sum(endedAt - startedAt) / 1000.0 FROM RunSegment WHERE runKey = key)) > 1`,
  shortSavedRuns: `SELECT id FROM Run
    WHERE state = 'saved' AND (distanceMeters < 99.99 OR movingSeconds < 60)`,
};

/** Asserts that the database breaks no rule, and holds exactly what `model` tracked. */
export async function expectInvariants({ services, model }) {
  const selectRows = (sql) => services.adapters.connection.getAllAsync(sql, []);
  const selectSet = async (sql) => new Set((await selectRows(sql)).flatMap(Object.values));
  const selectMap = async (sql) => new Map((await selectRows(sql)).map(Object.values));

  for (const [rule, sql] of Object.entries(VIOLATION_QUERIES)) {
    expect({ rule, violations: await selectRows(sql) }).toEqual({ rule, violations: [] });
  }

  const segments = await selectRows('SELECT * FROM RunSegment');
  const isInSegment = ({ runKey, segment, t }) =>
    segments.some(
      (row) =>
        row.runKey === runKey &&
        row.segment === segment &&
        t >= row.startedAt &&
        t <= (row.endedAt ?? t),
    );
  expect((await loadStoredPoints(services)).filter((point) => !isInSegment(point))).toEqual([]);

  const visibleTasks = 'FROM Task WHERE deletedAt IS NULL';
  const visibleTaskIds = await selectSet(`SELECT id ${visibleTasks}`);
  const [{ minutes }] = await selectRows('SELECT total(minutes) AS minutes FROM MeditationSession');
  expect({
    completedTasks: await selectMap(`SELECT id, title ${visibleTasks} AND completedAt IS NOT NULL`),
    singleTaskIds: await selectSet(`SELECT id ${visibleTasks} AND seriesId IS NULL`),
    deletedTaskIds: new Set([...model.deletedTaskIds].filter((id) => !visibleTaskIds.has(id))),
    lifeAreaIds: await selectSet('SELECT id FROM LifeArea'),
    taskAreaIds: await selectMap(`SELECT id, lifeAreaId ${visibleTasks} AND seriesId IS NULL`),
    entryCategoryIds: await selectMap('SELECT id, categoryId FROM ExerciseEntry'),
    categoryIds: await selectSet('SELECT id FROM ExerciseCategory'),
    entries: await selectMap('SELECT id, minutes FROM ExerciseEntry'),
    notes: await selectMap('SELECT id, body FROM Note'),
    savedRunIds: await selectSet("SELECT id FROM Run WHERE state = 'saved'"),
    watchRunIds: await selectSet(
      "SELECT id FROM Run WHERE source = 'watch' UNION SELECT id FROM DeletedRun",
    ),
    readDates: await selectSet('SELECT date FROM MantraRead'),
    meditationMinutes: minutes,
  }).toEqual(model);
}
