/**
 * Other tables refer to a life area or a category through its handle, so deleting one rewrites a
 * handle instead of every task and entry. A handle equals the id of the record that created it,
 * and outlives that record: it then resolves to null, or to the category that took the entries.
 * Writes store the id as the handle, and reads resolve it with `repositories/handles.ts`.
 */
export const HANDLES_SCHEMA = `
CREATE TABLE LifeAreaHandle (
  handle TEXT PRIMARY KEY,
  lifeAreaId TEXT UNIQUE REFERENCES LifeArea (id) ON DELETE SET NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER CreateLifeAreaHandle AFTER INSERT ON LifeArea BEGIN
  INSERT INTO LifeAreaHandle (handle, lifeAreaId) VALUES (NEW.id, NEW.id);
END;

CREATE TABLE CategoryHandle (
  handle TEXT PRIMARY KEY,
  categoryId TEXT REFERENCES ExerciseCategory (id) ON DELETE SET NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX CategoryHandleByCategory ON CategoryHandle (categoryId);

CREATE TRIGGER CreateCategoryHandle AFTER INSERT ON ExerciseCategory BEGIN
  INSERT INTO CategoryHandle (handle, categoryId) VALUES (NEW.id, NEW.id);
END;
`;
