import { formatDate } from '../../utils/formatDates';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { SheetIntro } from '../overlay/SheetIntro';
import { DataSummary } from './DataSummary';

/** Shows the `contents` of a backup and closes with true to restore it. `warning` says what is replaced. */
export function RestoreSheet({ contents, warning, onClose }) {
  return (
    <>
      <SheetIntro title="Restore this backup?" />
      <Card>
        <CardHeader
          icon="archive-outline"
          title={`Saved ${formatDate(contents.savedDate, 'dayMonthYear')}`}
        />
        <DataSummary summary={contents} />
      </Card>
      {Boolean(warning) && <Banner title="This can’t be undone" message={warning} />}
      <Button
        label={warning ? 'Replace my data' : 'Restore'}
        variant={warning ? 'destructive' : 'primary'}
        onPress={() => onClose(true)}
      />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(false)} />
    </>
  );
}
