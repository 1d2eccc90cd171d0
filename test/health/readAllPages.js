/** Calls `readSince` until `hasMore` is false. Returns the concatenated records and the last cursor. */
export async function readAllPages(source, cursor = null) {
  const page = await source.readSince('2026-03-01', { cursor });
  if (!page.hasMore) return page;
  // The service stores the cursor as JSON.
  const rest = await readAllPages(source, JSON.parse(JSON.stringify(page.cursor)));
  return {
    ...rest,
    samples: [...page.samples, ...rest.samples],
    workouts: [...page.workouts, ...rest.workouts],
    deletedRecordIds: [...page.deletedRecordIds, ...rest.deletedRecordIds],
  };
}

export function listKeys(records) {
  return records.map(({ key }) => key);
}

/** Returns the instant `minuteCount` minutes after 2026-06-10T00:00Z. */
export function getInstant(minuteCount) {
  return new Date(Date.UTC(2026, 5, 10, 0, minuteCount)).toISOString();
}
