import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import { createTestAdapters, createTestContext } from './createTestContext';

/** Renders App on `adapters` and waits for its first heading. */
export async function renderApp(adapters = createTestAdapters()) {
  render(
    <SafeAreaProvider>
      <App adapters={adapters} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  return adapters;
}

/**
 * Renders App for an onboarded athlete, after `seedData(context)` has run. `options` are those of
 * createTestContext. Resolves the context, which shares the app's database connection.
 */
export async function renderOnboardedApp(seedData, options) {
  const context = await createTestContext(options);
  await seedData?.(context);
  const connection = await context.database.runRead((openConnection) => openConnection);
  await renderApp({
    ...context,
    databaseFile: { ...context.databaseFile, openConnection: async () => connection },
  });
  return context;
}
