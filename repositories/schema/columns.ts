// Released migrations embed these definitions, so changing one requires a new migration.

export function defineDateColumn(name: string): string {
  return `${name} TEXT CHECK (${name} IS date(${name}))`;
}

/** Defines `utcOffsetMinutes` and the generated local `date` of `instantColumn`. */
export function defineLocalDateColumns(instantColumn: string): string {
  return `utcOffsetMinutes INTEGER NOT NULL,
    date TEXT GENERATED ALWAYS AS (
      date(${instantColumn} / 1000 + utcOffsetMinutes * 60, 'unixepoch')
    ) STORED`;
}

/** `nameKey` holds `toNameKey(name)`, because SQLite's NOCASE collation folds only ASCII. */
export const NAME_AND_COLOR_COLUMNS = `name TEXT NOT NULL CHECK (name <> ''),
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL CHECK (color GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]')`;
