import { getTableColumns } from 'drizzle-orm';

import { nameOfUser } from '../../core/db/expressions';
import { alerts } from '../../core/db/schema';

const { acknowledgedAt, ...shown } = getTableColumns(alerts);

export const alertColumns = { ...shown, acknowledgedByName: nameOfUser(alerts.acknowledgedBy) };
