import { replaceRow } from './rows';

export function writeHistograms(transaction, activityId, { powerHistogram, hrHistogram }) {
  return replaceRow(transaction, 'Histogram', {
    activityId,
    powerHistogram: JSON.stringify(powerHistogram),
    hrHistogram: JSON.stringify(hrHistogram),
  });
}

/** Returns `{ activityId, powerHistogram, hrHistogram }` for those of `activityIds` that have a stream. */
export async function listHistograms(connection, activityIds) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM Histogram WHERE activityId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(activityIds)],
  );
  return rows.map((row) => ({
    activityId: row.activityId,
    powerHistogram: JSON.parse(row.powerHistogram),
    hrHistogram: JSON.parse(row.hrHistogram),
  }));
}
