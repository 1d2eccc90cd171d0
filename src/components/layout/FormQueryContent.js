import { QueryContent } from '../QueryContent';
import { ScrollContent } from './ScrollContent';

/** Renders a form, `children(data)`, once `query` has data. A failed refresh keeps the form and its inputs. */
export function FormQueryContent({ query, skeletonHeights, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollContent>
      <QueryContent query={query} skeletonHeights={skeletonHeights} />
    </ScrollContent>
  );
}
