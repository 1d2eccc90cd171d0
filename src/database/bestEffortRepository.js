import { replaceRows } from './rows';

export async function writeBestEfforts(transaction, activityId, bestEfforts) {
  await transaction.runAsync('DELETE FROM BestEffort WHERE activityId = ?', [activityId]);
  const rows = bestEfforts.map((effort) => ({ activityId, ...effort }));
  await replaceRows(transaction, 'BestEffort', ['activityId', 'kind', 'target', 'value'], rows);
}

/** Returns the efforts of `activityIds` that have one of the `{ kind, target }` pairs in `effortTypes`. */
export function listBestEffortsOfTypes(connection, activityIds, effortTypes) {
  return connection.getAllAsync(
    `SELECT BestEffort.* FROM json_each(?) AS activity CROSS JOIN json_each(?) AS effortType
     CROSS JOIN BestEffort ON activityId = activity.value
       AND kind = effortType.value ->> 'kind' AND target = effortType.value ->> 'target'`,
    [JSON.stringify(activityIds), JSON.stringify(effortTypes)],
  );
}
