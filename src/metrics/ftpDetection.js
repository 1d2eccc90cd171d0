// Estimates FTP as 95% of the best 20 minutes of the last 42 days.
import { FTP_W } from '../constants/limits';

export const FTP_EFFORT_SEC = 1200;
export const FTP_WINDOW_DAY_COUNT = 42;
const FTP_PERCENT_OF_EFFORT = 95;
const MIN_PERCENT_OF_CURRENT_FTP = 102;

/** Returns the FTP in whole watts that `effortPowerW` indicates, or null unless it is 2% above `currentFtpW`. */
export function detectFtp(effortPowerW, currentFtpW) {
  const isHigher = effortPowerW * FTP_PERCENT_OF_EFFORT >= (currentFtpW ?? 0) * MIN_PERCENT_OF_CURRENT_FTP;
  const ftpW = Math.round((effortPowerW * FTP_PERCENT_OF_EFFORT) / 100);
  return isHigher && ftpW >= FTP_W.min && ftpW <= FTP_W.max ? ftpW : null;
}
