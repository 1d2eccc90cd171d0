import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../theme/layout';
import { EmptyState } from './EmptyState';
import { Screen } from './layout/Screen';

/** A whole screen that reports a failure. It needs no navigator or database. `children` are the actions. */
export function FailureNotice({ title, message, children }) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="warning" iconColor="statusError" title={title} message={message}>
          {children}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});
