import type { ActivityEntry, Page, PageQuery } from '@shopbell/contracts';
import { getTableColumns, type SQL } from 'drizzle-orm';

import type { Db } from './db/database';
import { nameOfUser } from './db/expressions';
import { insertJsonRows } from './db/jsonRows';
import { fetchPage, ordering } from './db/paging';
import { activity } from './db/schema';

const entryColumns = { ...getTableColumns(activity), actorName: nameOfUser(activity.actorId) };

const newestFirst = ordering<ActivityEntry>('newest', [activity.at, activity.id], (entry) => [
  entry.at,
  entry.id,
]);

export function insertActivity(entriesAsJson: SQL): SQL {
  return insertJsonRows(
    activity,
    [
      'id',
      'projectId',
      'actorId',
      'action',
      'targetType',
      'targetId',
      'targetName',
      'detail',
      'at',
    ],
    entriesAsJson,
  );
}

export function listActivity(
  db: Db,
  query: PageQuery,
  ...conditions: (SQL | undefined)[]
): Promise<Page<ActivityEntry>> {
  return fetchPage(db.select(entryColumns).from(activity), newestFirst, query, ...conditions);
}
