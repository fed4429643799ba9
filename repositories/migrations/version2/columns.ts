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
