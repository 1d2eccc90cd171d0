import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';

export function TextCard({ icon, title, paragraphs }) {
  return (
    <Card>
      <CardHeader icon={icon} title={title} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="onSurfaceSecondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
