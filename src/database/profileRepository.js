import { replaceRow } from './rows';

const PROFILE_ID = 'athlete';

/** Returns the single profile, or null before onboarding. */
export async function getProfile(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM Profile');
  return row ? { ...row, sports: JSON.parse(row.sports) } : null;
}

export function writeProfile(transaction, profile) {
  return replaceRow(transaction, 'Profile', {
    ...profile,
    id: PROFILE_ID,
    sports: JSON.stringify(profile.sports),
  });
}
