import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { PanelSelect, PropertySelect } from './PanelSelect';
import { NETWORK_CONDITIONS } from '../../fakes/fakeNetwork';
import { clearBrowserStorage } from '../browserStorage';
import type { Preview } from '../launchPreview';

function formatPermission(isGranted: boolean): string {
  return isGranted ? 'granted' : 'denied';
}

async function eraseAppData(): Promise<void> {
  await clearBrowserStorage();
  window.location.reload();
}

export function PhoneControls({ preview }: { preview: Preview }): ReactElement {
  const { camera, clock, files, location, network, system } = preview;

  /** The app sees the change as a return from suspension. */
  function setClockOffset(dayCount: number): void {
    const wasForeground = system.isForeground();
    system.setForeground(false);
    clock.setTime(Date.now() + dayCount * millisecondsInDay);
    system.setForeground(wasForeground);
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <PanelSelect
        label='Network'
        values={NETWORK_CONDITIONS}
        initialValue='online'
        onChange={network.setCondition}
      />
      <PropertySelect
        label='Location'
        standIn={location}
        property='access'
        values={['granted', 'approximate', 'denied', 'servicesDisabled']}
      />
      <PropertySelect
        label='Background location'
        standIn={location}
        property='isBackgroundAccessGranted'
        values={[true, false]}
        formatValue={formatPermission}
      />
      <PropertySelect
        label='Camera'
        standIn={camera}
        property='isGranted'
        values={[true, false]}
        formatValue={formatPermission}
      />
      <PropertySelect
        label='Free space'
        standIn={files}
        property='freeBytes'
        values={[21e9, 150e6, 0]}
        formatValue={(bytes) => `${bytes / 1e6} MB`}
      />
      <PanelSelect
        label='App state'
        values={[true, false]}
        initialValue
        formatValue={(isForeground) => (isForeground ? 'foreground' : 'background')}
        onChange={system.setForeground}
      />
      <PanelSelect
        label='Clock'
        values={[0, 1, 8, 31]}
        initialValue={0}
        formatValue={(dayCount) => (dayCount === 0 ? 'now' : `+${dayCount} d`)}
        onChange={setClockOffset}
      />
      <button onClick={eraseAppData}>Erase app data</button>
    </fieldset>
  );
}
