import { deletedRecordSchema } from '@/shared/domain/recentlyDeleted/deletedRecord';

import { defineTable } from '../defineTable';

export const DELETED_RECORD_TABLE = defineTable({
  name: 'DeletedRecord',
  schema: deletedRecordSchema,
});
