import { replaceRows } from './rows';

const COLUMNS = ['activityId', 'lapIndex', 'movingSec', 'distanceM', 'avgHr', 'avgPowerW'];

export function insertLaps(transaction, activityId, laps) {
  const rows = laps.map((lap, lapIndex) => ({ ...lap, activityId, lapIndex }));
  return replaceRows(transaction, 'Lap', COLUMNS, rows);
}

export function listLaps(connection, activityId) {
  return connection.getAllAsync('SELECT * FROM Lap WHERE activityId = ? ORDER BY lapIndex', [activityId]);
}
