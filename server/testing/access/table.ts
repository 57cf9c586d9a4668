import { accountsTable } from './accounts';
import { diaryTable } from './diary';
import { recordsTable } from './records';
import { sessionsTable } from './sessions';

/** A route may have further entries, with a remark in brackets after its name. */
export const accessTable = { ...recordsTable, ...sessionsTable, ...diaryTable, ...accountsTable };
