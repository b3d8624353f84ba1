import type {DiveLog} from '@dive/domain/models/diveLog';
import {placeOf} from '@dive/domain/rules/logbook/details';
import {type Cell, writeCsv} from '../../adapters/csv/write';
import type {Context} from '../../context';
import {allLogs} from './read';

const COLUMNS: Record<string, (log: DiveLog, index: number) => Cell> = {
  Dive: (_, index) => index + 1,
  Date: log => log.date,
  'Entry time': log => log.entryTime,
  Site: placeOf,
  'Bottom time (min)': log => log.bottomMin,
  'Max depth (m)': log => log.maxDepthM,
  'Water temperature (C)': log => log.waterTempC,
  'Visibility (m)': log => log.visibilityM,
  Current: log => log.current,
  Conditions: log => log.conditionsNote,
  'Buddy and notes': log => log.notes,
};

export async function logbookCsv(
  context: Context,
  userId: string,
): Promise<string> {
  const logs = await allLogs(context, userId);
  const cells = Object.values(COLUMNS);
  return writeCsv(
    Object.keys(COLUMNS),
    logs.map((log, index) => cells.map(cell => cell(log, index))),
  );
}
