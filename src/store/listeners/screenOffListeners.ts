import { Mutex } from 'async-mutex';

import { createChangePredicate } from './createChangePredicate';
import { selectLocationAccess } from '../slices/positionSlice';
import { selectHasAccess } from '../slices/sessionSlice';
import { selectSettings, selectTranslator } from '../slices/settingsSlice';
import { selectIsForeground, selectStartupStatus } from '../slices/systemSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';

/**
 * Null leaves background updates as they are: they outlive the process, and Android allows their
 * start only while the app is in the foreground, so they start before the screen turns off.
 */
function selectBackgroundCommand(state: RootState): 'start' | 'stop' | null {
  if (selectStartupStatus(state) !== 'completed') return null;
  if (!selectSettings(state).isScreenOffLookAheadEnabled || !selectHasAccess(state)) return 'stop';
  return selectIsForeground(state) && selectLocationAccess(state) === 'granted' ? 'start' : null;
}

async function applyBackgroundCommand({ extra, getState }: ListenerApi): Promise<void> {
  const { location } = extra.services;
  const t = selectTranslator(getState());
  const command = selectBackgroundCommand(getState());
  if (command === 'stop') await location.stopBackgroundUpdates();
  if (command === 'start') {
    await location.startBackgroundUpdates({
      title: t('lookAhead.notificationTitle'),
      body: t('lookAhead.notificationBody'),
    });
  }
}

export function addScreenOffListeners(startListening: StartListening): void {
  const mutex = new Mutex();
  startListening({
    predicate: createChangePredicate(selectBackgroundCommand),
    effect: (_action, api) => mutex.runExclusive(() => applyBackgroundCommand(api)),
  });
}
