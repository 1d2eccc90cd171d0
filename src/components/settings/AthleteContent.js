import { useProfile } from '../../hooks/useProfile';
import { useThresholds } from '../../hooks/useThresholds';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryContent } from '../QueryContent';

/** Renders a form, `children({ profile, thresholds })`, once both are loaded. A failed refresh keeps it. */
export function AthleteContent({ children }) {
  const { data: profile } = useProfile();
  const thresholdsQuery = useThresholds();
  if (profile && thresholdsQuery.data) return children({ profile, thresholds: thresholdsQuery.data });
  return (
    <ScrollContent>
      <QueryContent query={thresholdsQuery}>{() => null}</QueryContent>
    </ScrollContent>
  );
}
