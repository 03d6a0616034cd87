import { act } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { suspendApp } from './accountSetup';
import type { RenderedApp } from './renderApp';

/** Lets the license check become overdue without a connection. */
export async function lockApp(app: RenderedApp) {
  act(() => app.services.network.setCondition('offline'));
  await act(() => suspendApp(app.services, 8 * millisecondsInDay));
  await app.waitForIdle();
}
