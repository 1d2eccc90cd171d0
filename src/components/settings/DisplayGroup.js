import { StyleSheet, View } from 'react-native';
import { useFlag } from '../../hooks/useFlag';
import { useUnits, useUpdateProfile } from '../../hooks/useProfile';
import { SPACING } from '../../theme/layout';
import { Field } from '../form/Field';
import { ListGroup } from '../ListGroup';
import { SegmentedControl } from '../SegmentedControl';
import { UnitsControl } from './UnitsControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

/** Units and theme. Each choice is saved at once. */
export function DisplayGroup() {
  const currentUnits = useUnits();
  const profileUpdate = useUpdateProfile();
  const [themePreference, setThemePreference] = useFlag('themePreference');
  return (
    <ListGroup title="Display">
      <View style={styles.fields}>
        <Field label="Units">
          <UnitsControl value={currentUnits} onChange={(units) => profileUpdate.mutate({ units })} />
        </Field>
        <Field label="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Field>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingVertical: SPACING.md },
});
