import { formatCount } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { RecordedFtpOffer } from './RecordedFtpOffer';

/** What the athlete should know, or can do next, once an import has ended. */
export function ImportNotices({ report }) {
  const { status, counts, xmlActivityCount, results } = report;
  return (
    <>
      {status === 'storageFailed' && (
        <Banner
          tone="error"
          title="Couldn’t save to this phone"
          message="Your files are fine, but storage may be full. Free some space and import them again. Everything imported so far is kept."
        />
      )}
      {status === 'stopped' && (
        <Banner
          tone="info"
          title="Everything imported so far is kept"
          message="Import the same files again to add the rest."
        />
      )}
      {xmlActivityCount > 0 && (
        <Banner
          title={`${formatCount(xmlActivityCount, 'GPX or TCX activity', 'GPX or TCX activities')} left out`}
          message="Formline reads FIT files. You can add other activities manually."
        />
      )}
      <RecordedFtpOffer results={results} />
      {status === 'finished' && counts.saved + counts.duplicate === 0 && (
        <AppText variant="caption" color="onSurfaceTertiary">
          Formline imports .fit and .fit.gz files, and ZIP exports from Garmin Connect or Strava. For one
          activity, export the original file from their website.
        </AppText>
      )}
    </>
  );
}
