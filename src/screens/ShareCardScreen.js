import { useRef, useState } from 'react';
import { Button } from '../components/Button';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { SegmentedControl } from '../components/SegmentedControl';
import { ShareCardPreview } from '../components/shareCard/ShareCardPreview';
import { useShareCard, useShareCardImage } from '../hooks/useShareCard';
import { useTheme } from '../theme/ThemeContext';

const SCHEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function ShareCardScreen({ route }) {
  const query = useShareCard(route.params.activityId);
  const share = useShareCardImage();
  const [scheme, setScheme] = useState(useTheme().scheme);
  const viewRef = useRef(null);
  return (
    <Screen>
      <StackHeader title="Share card" />
      <ScrollContent>
        <QueryContent query={query} skeletonHeights={[448]}>
          {(card) => (
            <>
              <ShareCardPreview card={card} scheme={scheme} captureViewRef={viewRef} />
              <SegmentedControl
                label="Card theme"
                options={SCHEME_OPTIONS}
                value={scheme}
                onChange={setScheme}
              />
              <Button
                label="Share"
                icon="share-outline"
                isBusy={share.isPending}
                onPress={() => share.mutate({ viewRef, activity: card.activity })}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
