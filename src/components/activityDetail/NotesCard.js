import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';

export function NotesCard({ notes }) {
  return (
    <Card>
      <CardHeader icon="document-text-outline" title="Notes" />
      <AppText selectable>{notes}</AppText>
    </Card>
  );
}
