import './panel.css';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';
import { useState } from 'react';
import { useStore } from 'zustand';
import { browserSystem } from '../browser/system';
import { controls, liveHosts, type Controls } from '../controls';

const PERMISSIONS = { Denied: 'denied', 'While using': 'whileUsing', Always: 'always' } as const;

function Tick({ label, name }: { label: string; name: 'airplaneMode' | 'inBackground' | 'gps' }) {
  const checked = useStore(controls, (state) => state[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={() => controls.setState({ [name]: !checked })}
      />
    </label>
  );
}

function Pick<Name extends keyof Controls>(props: {
  label: string;
  name: Name;
  options: Record<string, Controls[Name]>;
}) {
  const { label, name, options } = props;
  const value = useStore(controls, (state) => state[name]);
  return (
    <label>
      {label}
      <select
        value={Object.keys(options).find((text) => options[text] === value)}
        onChange={({ target }) => controls.setState({ [name]: options[target.value] })}
      >
        {Object.keys(options).map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}

function Knobs() {
  const heading = useStore(controls, (state) => state.heading);
  const effects = useStore(browserSystem.effects);
  return (
    <>
      <label>
        Live USGS services
        <input
          type="checkbox"
          checked={liveHosts !== null}
          onChange={() => window.location.assign(`/?services=${liveHosts ? 'sample' : 'live'}`)}
        />
      </label>
      <Tick label="Airplane mode" name="airplaneMode" />
      <Tick label="In the background" name="inBackground" />
      <Tick label="GPS signal" name="gps" />
      <Pick
        label="Permission"
        name="permission"
        options={{ 'Not asked yet': 'unasked', ...PERMISSIONS }}
      />
      <Pick label="Answer if asked" name="answer" options={PERMISSIONS} />
      <Pick
        label="Walking"
        name="speed"
        options={{ 'Standing still': 0, Walking: 1.4, 'Ten times as fast': 14 }}
      />
      <Pick label="Walker" name="strayM" options={{ 'On the trail': 0, '100 m astray': 100 }} />
      <Pick label="Compass" name="compassAccuracy" options={{ Accurate: 3, Poor: 1, None: -1 }} />
      <label>
        Heading {heading}°
        <input
          type="range"
          max={359}
          value={heading}
          onChange={({ target }) => controls.setState({ heading: target.valueAsNumber })}
        />
      </label>
      <Pick label="Free space" name="freeMb" options={{ Plenty: 24_000, '10 MB': 10, None: 0 }} />
      <p>
        Screen {effects.awakeHolds > 0 ? 'held awake' : 'may sleep'}. Vibrations:{' '}
        {effects.vibrations}. Haptics: {effects.ticks}. Trips to the system’s settings:{' '}
        {effects.settingsOpened}.
      </p>
      <p>Drop a file on the window to open it with the app.</p>
    </>
  );
}

function Panel() {
  const [open, setOpen] = useState(window.innerWidth >= 760);
  return (
    <details open={open} onToggle={({ currentTarget }) => setOpen(currentTarget.open)}>
      <summary>Dev panel</summary>
      {open && <Knobs />}
    </details>
  );
}

export function mountPanel() {
  const href = Asset.fromModule(require('@/assets/icon.png')).uri;
  document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href }));
  const aside = Object.assign(document.createElement('aside'), { id: 'dev-panel' });
  createRoot(document.body.appendChild(aside)).render(<Panel />);
}
