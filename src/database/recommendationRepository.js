import { insertRow } from './rows';

/** Returns the single row, which belongs to the date of the last update, or null before onboarding. */
export async function getRecommendation(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM Recommendation');
  return row ? { ...row, steps: JSON.parse(row.steps) } : null;
}

export async function replaceRecommendation(transaction, recommendation) {
  await transaction.runAsync('DELETE FROM Recommendation');
  await insertRow(transaction, 'Recommendation', {
    ...recommendation,
    steps: JSON.stringify(recommendation.steps),
  });
}
