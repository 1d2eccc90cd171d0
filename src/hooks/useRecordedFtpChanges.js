import { useMemo } from 'react';
import { listRecordedFtpChanges } from '../metrics/recordedFtp';
import { toLocalDate } from '../utils/dates';
import { useProfile } from './useProfile';
import { useThresholds } from './useThresholds';

/** Returns the FTP changes that the rides of the import `results` record and the athlete's history lacks. */
export function useRecordedFtpChanges(results) {
  const { data: thresholds } = useThresholds();
  const { data: profile } = useProfile();
  return useMemo(() => {
    if (!thresholds || !profile) return [];
    const activities = results.flatMap((result) => result.activities ?? []);
    return listRecordedFtpChanges(activities, thresholds, toLocalDate(profile.createdAt));
  }, [results, thresholds, profile]);
}
