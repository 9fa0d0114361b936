import { useState, type ReactElement } from 'react';
import type { LocationFix } from '../../../src/services/location';
import { parseTrackCsv } from '../../tracks/parseTrackCsv';
import { createSampleWalk } from '../../tracks/sampleWalk';
import type { PreviewDevice } from '../createPreviewDevice';

const SPEEDS = [1, 5, 20, 100];

export function TrackControls({ device }: { device: PreviewDevice }): ReactElement {
  const [fixes, setFixes] = useState(createSampleWalk);
  const [speed, setSpeed] = useState(20);
  const [fileError, setFileError] = useState<string | null>(null);
  const [replay, setReplay] = useState<{ device: PreviewDevice; stop(): void } | null>(null);

  function selectTrack(nextFixes: LocationFix[]) {
    setFixes(nextFixes);
    setFileError(null);
    if (nextFixes[0]) {
      device.location.moveTo(nextFixes[0], 0);
    }
  }

  async function loadFile(file: File | undefined) {
    try {
      selectTrack(file ? parseTrackCsv(await file.text()) : createSampleWalk());
    } catch (error) {
      setFileError(String(error));
    }
  }

  async function startReplay() {
    const controller = new AbortController();
    setReplay({ device, stop: () => controller.abort() });
    await device.replayTrack(fixes, speed, controller.signal);
    setReplay(null);
  }

  return (
    <fieldset>
      <legend>GPS track</legend>
      <label>
        CSV file
        <input type="file" accept=".csv" onChange={event => loadFile(event.target.files?.[0])} />
      </label>
      <button onClick={() => selectTrack(createSampleWalk())}>Use the built-in walk</button>
      <label>
        Speed
        <select value={speed} onChange={event => setSpeed(Number(event.target.value))}>
          {SPEEDS.map(option => (
            <option key={option} value={option}>
              {option}×
            </option>
          ))}
        </select>
      </label>
      {replay?.device === device ? (
        <button onClick={replay.stop}>Stop replay</button>
      ) : (
        <button onClick={startReplay}>Replay track</button>
      )}
      <p>{fileError ?? `${fixes.length} fixes. Press Start on the Record tab, then replay.`}</p>
    </fieldset>
  );
}
