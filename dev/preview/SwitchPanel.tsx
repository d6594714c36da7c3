import type { ReactElement } from 'react';
import type { FakeSwitches } from '../fake-api/fake-adapter';

// The last delay exceeds the app's request timeout.
const DELAYS_MS = [0, 500, 3_000, 20_000];
const FAILURES: FakeSwitches['failure'][] = ['none', 'network', 'server', 'lostReply'];

interface SwitchPanelProps {
  initialSwitches: FakeSwitches;
  onChange(changes: Partial<FakeSwitches>): void;
}

export function SwitchPanel({ initialSwitches, onChange }: SwitchPanelProps): ReactElement {
  return (
    <aside aria-label="Fake API" className="developer-tool switch-panel">
      <label>
        Delay
        <select
          defaultValue={initialSwitches.delayMs}
          onChange={event => onChange({ delayMs: Number(event.target.value) })}
        >
          {DELAYS_MS.map(delayMs => (
            <option key={delayMs} value={delayMs}>
              {delayMs / 1000} s
            </option>
          ))}
        </select>
      </label>
      <label>
        Failure
        <select
          defaultValue={initialSwitches.failure}
          onChange={event => onChange({ failure: FAILURES[event.target.selectedIndex] })}
        >
          {FAILURES.map(failure => (
            <option key={failure}>{failure}</option>
          ))}
        </select>
      </label>
      <label>
        Conflict
        <input
          type="checkbox"
          defaultChecked={initialSwitches.hasConflict}
          onChange={event => onChange({ hasConflict: event.target.checked })}
        />
      </label>
    </aside>
  );
}
