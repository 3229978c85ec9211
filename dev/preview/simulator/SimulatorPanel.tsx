import { useState } from 'react';

import { INITIAL_SETTINGS, type SimulatorSettings } from './rideSimulator';

const MOVEMENTS: [SimulatorSettings['movement'], string][] = [
  ['ride', 'Ride the route'],
  ['leave', 'Leave the route'],
  ['stand', 'Stand still'],
  [null, 'Browser location'],
];

/** Controls the location of the phone in the page's first frame. */
export function SimulatorPanel() {
  const [settings, setSettings] = useState(INITIAL_SETTINGS);

  function changeSettings(changes: Partial<SimulatorSettings>) {
    const simulatorSettings = { ...settings, ...changes };
    setSettings(simulatorSettings);
    window.frames[0]?.postMessage({ simulatorSettings }, window.location.origin);
  }

  return (
    <aside className="simulator">
      <h2>Ride simulator</h2>
      <p>Press Navigate in the app, then choose what the rider does.</p>
      {MOVEMENTS.map(([movement, label]) => (
        <button
          key={label}
          aria-pressed={settings.movement === movement}
          onClick={() => changeSettings({ movement })}
        >
          {label}
        </button>
      ))}
      <label>
        Speed: {settings.speedKmh} km/h
        <input
          type="range"
          min={6}
          max={90}
          step={6}
          value={settings.speedKmh}
          onChange={event => changeSettings({ speedKmh: event.target.valueAsNumber })}
        />
      </label>
      <label>
        <input
          type="checkbox"
          checked={settings.hasSignal}
          onChange={event => changeSettings({ hasSignal: event.target.checked })}
        />{' '}
        GPS signal
      </label>
    </aside>
  );
}
