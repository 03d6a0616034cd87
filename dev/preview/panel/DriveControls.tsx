import { type ChangeEvent, type ReactElement, use, useState } from 'react';

import type { GeoPoint } from '@/domain/geometry/point';

import { PanelSelect, PropertySelect } from './PanelSelect';
import type { Preview } from '../launchPreview';
import type { Drive } from '../track/drives';
import { parseDrivesFile } from '../track/parseDrivesFile';

type TrackOption = Drive | { id: null; name: string; point: GeoPoint };

const STANDSTILLS: TrackOption[] = [
  { id: null, name: 'Far from any road', point: { lat: 59.87, lon: 10.36 } },
  { id: null, name: 'Stockholm', point: { lat: 59.3293, lon: 18.0686 } },
];

export function DriveControls({ preview }: { preview: Preview }): ReactElement {
  use(preview.ready);
  const { player } = preview;
  const [drives, setDrives] = useState(player.drives);
  const [fileError, setFileError] = useState<string | null>(null);
  const options = [...drives, ...STANDSTILLS];

  function playOption(option: TrackOption): void {
    if (option.id === null) player.standAt(option.point);
    else player.playDrive(option.id);
  }

  async function handleFileChange(event: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = event.target.files?.[0];
    if (!file) return;
    try {
      const recordedDrives = parseDrivesFile(file.name, new Uint8Array(await file.arrayBuffer()));
      player.addDrives(recordedDrives);
      player.playDrive(recordedDrives[0].id);
      setDrives(player.drives);
      setFileError(null);
    } catch (error) {
      setFileError(String(error));
    }
  }

  return (
    <fieldset>
      <legend>Position</legend>
      <PanelSelect
        key={drives.length}
        label='Drive'
        values={options}
        initialValue={options.find(({ id }) => id === player.driveId) ?? options[0]}
        formatValue={(option) => ('name' in option ? option.name : option.id)}
        onChange={playOption}
      />
      <label>
        Drives file
        <input type='file' accept='.json,.gz' onChange={handleFileChange} />
      </label>
      {fileError && <p role='alert'>{fileError}</p>}
      <PropertySelect
        label='Speed'
        standIn={player}
        property='speedFactor'
        values={[0, 0.25, 0.5, 1, 1.5]}
        formatValue={(factor) => `${factor * 100}%`}
      />
      <PropertySelect
        label='Accuracy'
        standIn={player}
        property='accuracyMeters'
        values={[2, 4, 10, 20, 45]}
        formatValue={(meters) => `±${meters} m`}
      />
      <PropertySelect
        label='GPS signal'
        standIn={player}
        property='hasSignal'
        values={[true, false]}
        formatValue={(hasSignal) => (hasSignal ? 'received' : 'lost')}
      />
    </fieldset>
  );
}
