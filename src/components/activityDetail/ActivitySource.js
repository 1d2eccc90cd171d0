import { AppText } from '../AppText';

const SOURCE_LABELS = {
  fit: 'Imported from a .fit file',
  health: 'Synced from your health store',
  manual: 'Added by hand',
};

export function ActivitySource({ source }) {
  return (
    <AppText variant="caption" color="onSurfaceTertiary" align="center">
      {SOURCE_LABELS[source]}
    </AppText>
  );
}
