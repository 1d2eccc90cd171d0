import { useDataSummary } from '../../hooks/useBackup';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { QueryContent } from '../QueryContent';
import { DataSummary } from './DataSummary';

/** What this phone holds, above `children`. */
export function DataSummaryCard({ icon, title, children }) {
  return (
    <QueryContent query={useDataSummary()} skeletonHeights={[190]}>
      {(summary) => (
        <Card>
          <CardHeader icon={icon} title={title} />
          <DataSummary summary={summary} />
          {children}
        </Card>
      )}
    </QueryContent>
  );
}
