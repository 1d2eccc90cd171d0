import { storeActivity } from '../../src/services/activities/storeActivity';
import { refreshDerivedData, runEdit } from '../../src/services/derived/updateDerivedData';
import { requestHealthPermission } from '../../src/services/health/healthStatus';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { createProfile } from '../../src/services/profile';
import { loadSampleAthlete } from '../sample/loadSampleAthlete';

/** The actions of the menu and of browser tests. Each takes one argument and then refreshes the screens. */
export function createDevActions({ environment, context, queryClient }) {
  const actions = {
    createProfile: (answers) => createProfile(context, answers),

    addActivities: (activities) =>
      runEdit(context, async (transaction) => {
        for (const activity of activities) await storeActivity(transaction, activity);
      }),

    loadSampleAthlete: ({ onFirstShown, ...options } = {}) =>
      loadSampleAthlete(context, {
        ...options,
        async onRecentDaysLoaded() {
          await actions.setHealthState({ healthState: 'granted' });
          await queryClient.invalidateQueries();
          onFirstShown?.();
        },
      }),

    /** Makes the profile unreadable: the screens fail now, and the database fails to open at the next launch. */
    damageDatabase: () =>
      context.database.runTransaction((transaction) =>
        transaction.runAsync("UPDATE Profile SET sports = '{'"),
      ),

    async setNow(instant) {
      await environment.changeSettings({ clockOffsetMs: new Date(instant).getTime() - Date.now() });
      await refreshDerivedData(context);
    },

    /** Applies `healthState` or `includesWorkouts`, and syncs unless the store would not answer. */
    async setHealthState({ samples, ...settings }) {
      await environment.changeSettings(settings);
      if (samples) context.healthSource.setSamples(samples);
      await requestHealthPermission(context);
      if (!['slow', 'failing'].includes(environment.getSettings().healthState)) await syncHealthData(context);
    },
  };

  /** Sets the database to 'slow', 'failing', 'full' or 'normal', and loads the queries `resetQueryNames` from scratch. */
  function setDatabaseState({ state, resetQueryNames = [] }) {
    environment.setDatabaseState(state);
    queryClient.resetQueries({ predicate: ({ queryKey }) => resetQueryNames.includes(queryKey[0]) });
  }

  return async function runAction(name, argument) {
    // A refresh would never finish on a slow database.
    if (name === 'setDatabaseState') return setDatabaseState(argument);
    await actions[name](argument);
    await queryClient.invalidateQueries();
  };
}
