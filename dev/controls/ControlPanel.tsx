import {type ChangeEvent, type ReactElement, useState, useSyncExternalStore} from 'react';
import {buildSampleData} from '../sampleData/buildSampleData';
import {PENDING_SEED_KEY, type Seed} from '../sampleData/seedStorage';
import {assistantControls} from './assistantControls';
import {billingControls} from './billingControls';
import type {Control} from './createControl';
import {deviceControls, microphoneFile, microphoneSource} from './deviceControls';
import {photoControls} from './photoControls';
import {playerControls} from './playerControls';
import {reminderControls} from './reminderControls';
import {transferControls} from './transferControls';

const CONTROLS = [
  ...deviceControls,
  ...billingControls,
  ...assistantControls,
  ...reminderControls,
  ...playerControls,
  ...photoControls,
  ...transferControls,
];

const WINDOW_SIZES = {Phone: 'width=390,height=844', Tablet: 'width=1180,height=820'};

function reloadWithSeed(seed: Seed): void {
  localStorage.setItem(PENDING_SEED_KEY, JSON.stringify(seed));
  window.location.reload();
}

function selectMicrophoneFile(event: ChangeEvent<HTMLInputElement>): void {
  microphoneFile.current = event.target.files?.[0] ?? null;
  microphoneSource.setValue('WAV file');
}

function ControlSelect({control}: {control: Control}): ReactElement {
  const value = useSyncExternalStore(control.subscribe, control.getValue);
  return (
    <label>
      {control.label}
      <select
        name={control.name}
        value={value}
        onChange={event => control.setValue(event.target.value)}>
        {control.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export default function ControlPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details className="control-panel" onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>Dev</summary>
      {isOpen && (
        <>
          <label>
            WAV file
            <input type="file" accept="audio/*" onChange={selectMicrophoneFile} />
          </label>
          {CONTROLS.map(control => (
            <ControlSelect key={control.name} control={control} />
          ))}
          <button onClick={() => reloadWithSeed(buildSampleData(new Date()))}>
            Replace data with a sample
          </button>
          <button onClick={() => reloadWithSeed({state: null, entries: []})}>Fresh install</button>
          {Object.entries(WINDOW_SIZES).map(([name, size]) => (
            <button key={name} onClick={() => window.open('/', name, size)}>
              {name} window
            </button>
          ))}
        </>
      )}
    </details>
  );
}
