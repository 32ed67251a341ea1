import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useSnapshot } from 'valtio';

import { LOCATION_PRESETS } from '../preview/controls';
import { controls, updateControls } from '../preview/controlsStore';

const CLOCK_STEPS = { '+11 min': 11 * 60, '+1 h': 3600, '+25 h': 25 * 3600 };
const FONT_SCALES = [1, 1.35, 2];

async function requestServerTime(): Promise<string> {
  const response = await fetch('/api/dev/clock');
  const { now } = (await response.json()) as { now: string };
  return new Date(now).toLocaleString();
}

function ServerClock() {
  const [serverTime, setServerTime] = useState('');
  useEffect(() => void requestServerTime().then(setServerTime), []);

  async function changeClock(path: string, body: object) {
    setServerTime('Working…');
    const headers = { 'Content-Type': 'application/json' };
    await fetch(`/api/dev/${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
    setServerTime(await requestServerTime());
  }

  return (
    <fieldset>
      <legend>Server clock</legend>
      {Object.entries(CLOCK_STEPS).map(([label, seconds]) => (
        <button key={label} onClick={() => changeClock('clock/advance', { seconds })}>
          {label}
        </button>
      ))}
      <button onClick={() => changeClock('reset', {})}>Reset</button>
      <output>{serverTime}</output>
    </fieldset>
  );
}

function Choice({
  label,
  isSelected,
  onSelect,
}: {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}) {
  return (
    <button aria-pressed={isSelected} onClick={onSelect}>
      {label}
    </button>
  );
}

function Panel() {
  const { location, isOnline, fontScale } = useSnapshot(controls);
  return (
    <>
      <h1>Offing preview</h1>
      <fieldset>
        <legend>Location</legend>
        {Object.entries(LOCATION_PRESETS).map(([name, preset]) => (
          <Choice
            key={name}
            label={name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)}
            isSelected={JSON.stringify(preset) === JSON.stringify(location)}
            onSelect={() => updateControls({ location: preset })}
          />
        ))}
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <Choice
          label="online"
          isSelected={isOnline}
          onSelect={() => updateControls({ isOnline: true })}
        />
        <Choice
          label="offline"
          isSelected={!isOnline}
          onSelect={() => updateControls({ isOnline: false })}
        />
      </fieldset>
      <fieldset>
        <legend>Text size</legend>
        {FONT_SCALES.map((scale) => (
          <Choice
            key={scale}
            label={`${scale * 100}%`}
            isSelected={scale === fontScale}
            onSelect={() => updateControls({ fontScale: scale })}
          />
        ))}
      </fieldset>
      <ServerClock />
    </>
  );
}

createRoot(document.querySelector('aside') as HTMLElement).render(<Panel />);
