import * as v from 'valibot';

import { seriesEntries, templateRecordSchema } from '@/shared/domain/planner/records';

import { SERIES_TABLE, TEMPLATE_FIELDS } from '../planner/tables';
import { createEntity, type RowEntity } from './entity';

const nestedSeriesSchema = v.object({ ...seriesEntries, template: templateRecordSchema });

/** The file nests a series' template fields under `template`. */
export const SERIES_ENTITY: RowEntity<typeof nestedSeriesSchema> = {
  ...createEntity(SERIES_TABLE),
  schema: nestedSeriesSchema,
  toRecord(row) {
    const fields = Object.entries(SERIES_TABLE.toRecord(row));
    return {
      ...Object.fromEntries(fields.filter(([name]) => !TEMPLATE_FIELDS.includes(name))),
      template: Object.fromEntries(fields.filter(([name]) => TEMPLATE_FIELDS.includes(name))),
    };
  },
  toRow: ({ template, ...series }) => SERIES_TABLE.toRow({ ...series, ...template }),
};
