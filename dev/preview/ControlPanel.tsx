import type { ReactElement } from 'react';

import { useObservable } from './observable';
import { sendPluginCommand } from './plugin-control';
import { relaunchAsFreshInstall, relaunchWithHosts } from './preview-storage';
import {
  audioEvents,
  type DeviceSetting,
  deviceSettings,
  lockScreenTitle,
} from './simulated-device';

function ActionGroup({
  title,
  actions,
}: {
  title: string;
  actions: Record<string, () => void>;
}): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {Object.entries(actions).map(([label, onClick]) => (
        <button key={label} onClick={onClick}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}

function SettingSelect({ setting }: { setting: DeviceSetting }): ReactElement {
  const value = useObservable(setting);
  return (
    <label>
      {setting.label}
      <select value={value} onChange={(event) => setting.setValue(event.target.value)}>
        {setting.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel(): ReactElement {
  const title = useObservable(lockScreenTitle);
  return (
    <>
      <ActionGroup
        title="Plugin"
        actions={{
          'Start transport': () => sendPluginCommand('play'),
          'Stop transport': () => sendPluginCommand('stop'),
          'Exceed 0 dBFS': () => sendPluginCommand('clip'),
          Kill: () => sendPluginCommand('kill'),
          Restart: () => sendPluginCommand('restart'),
          'Restart with a new token': () => sendPluginCommand('new-token'),
          'Report a newer version': () => sendPluginCommand('new-version'),
        }}
      />
      <fieldset>
        <legend>Phone</legend>
        {Object.values(deviceSettings).map((setting) => (
          <SettingSelect key={setting.label} setting={setting} />
        ))}
      </fieldset>
      <ActionGroup
        title="Audio"
        actions={{
          'Start a phone call': () => audioEvents.emit('interruption_began'),
          'End the phone call': () => audioEvents.emit('interruption_ended'),
          'Unplug headphones': () => audioEvents.emit('headphones_unplugged'),
        }}
      />
      <ActionGroup
        title={`Lock screen: ${title ?? 'no title'}`}
        actions={{ Stop: () => audioEvents.emit('stop_requested') }}
      />
      <ActionGroup
        title="Stored data"
        actions={{
          'Seed 1 host': () => relaunchWithHosts(1),
          'Seed 4 hosts': () => relaunchWithHosts(4),
          'Seed 10 hosts': () => relaunchWithHosts(10),
          Reset: relaunchAsFreshInstall,
        }}
      />
    </>
  );
}
