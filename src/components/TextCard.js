import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeader } from './CardHeader';

/** A titled card of `paragraphs`. `children` is an action below them. */
export function TextCard({ icon, title, paragraphs, children }) {
  return (
    <Card>
      <CardHeader icon={icon} title={title} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="onSurfaceSecondary">
          {paragraph}
        </AppText>
      ))}
      {children}
    </Card>
  );
}
