// SQL expressions that convert between handles and ids. `schema/handles.ts` explains handles.

/** Resolves the handle `handleSql` to the id of its life area, or to null if that is deleted. */
export function getLifeAreaIdSql(handleSql: string): string {
  return `(SELECT lifeAreaId FROM LifeAreaHandle WHERE handle = ${handleSql})`;
}

/** Gives the handle of the life area with the id `idSql`, or null if there is no such area. */
export function getLifeAreaHandleSql(idSql: string): string {
  return `(SELECT handle FROM LifeAreaHandle WHERE lifeAreaId = ${idSql})`;
}

/** Resolves the handle `handleSql` to the id of its current category, or to null if it has none. */
export function getCategoryIdSql(handleSql: string): string {
  return `(SELECT categoryId FROM CategoryHandle WHERE handle = ${handleSql})`;
}

/** Lists the handles of the category with the id `idSql`, as the right side of `IN`. */
export function getCategoryHandlesSql(idSql: string): string {
  return `(SELECT handle FROM CategoryHandle WHERE categoryId = ${idSql})`;
}
