import * as v from 'valibot';

import { instantSchema } from '@/shared/domain/fieldSchemas';
import type { RunPoint } from '@/shared/domain/runs/run';
import { unfilteredPointSchema } from '@/shared/domain/runs/runSchemas';
import { UserError } from '@/shared/utils/errors';

const routeFileSchema = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.array(
    v.object({
      ...unfilteredPointSchema.entries,
      // iOS timestamps are fractional.
      t: v.pipe(v.number(), v.transform(Math.round), instantSchema),
    }),
  ),
  v.nonEmpty('The array has no points'),
);

/** Parses the text of a `.route.json` file. The format is described in docs/runs.md. */
export function parseRouteFile(text: string): RunPoint[] {
  const result = v.safeParse(routeFileSchema, text, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const path = v.getDotPath(issue);
    throw new UserError(
      `Invalid route file${path === null ? '' : ` at ${path}`}: ${issue.message}`,
    );
  }
  return result.output;
}
