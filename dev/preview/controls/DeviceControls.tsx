import type { ReactElement } from 'react';
import type { LocationPermission } from '../../../src/services/permissions';
import { DEFAULT_DEVICE_SETTINGS, GRANTED_LOCATION } from '../../fakes/deviceSettings';
import type { PreviewDevice } from '../createPreviewDevice';

const NOT_GRANTED = DEFAULT_DEVICE_SETTINGS.locationPermission;

const LOCATION_PERMISSIONS: Record<string, LocationPermission> = {
  'Not asked yet': NOT_GRANTED,
  Always: GRANTED_LOCATION,
  'While using the app': { ...GRANTED_LOCATION, isBackgroundGranted: false },
  Approximate: { ...GRANTED_LOCATION, isPrecise: false },
  Denied: { ...NOT_GRANTED, status: 'blocked' },
  'Location services off': { ...NOT_GRANTED, status: 'servicesDisabled' },
};

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface DeviceControlsProps {
  device: PreviewDevice;
  isLocked: boolean;
  onLockChange(isLocked: boolean): void;
  onForceQuit(): void;
}

export function DeviceControls({
  device,
  isLocked,
  onLockChange,
  onForceQuit,
}: DeviceControlsProps): ReactElement {
  const settings = device.settings.getState();
  const permissionName = Object.keys(LOCATION_PERMISSIONS).find(
    name =>
      JSON.stringify(LOCATION_PERMISSIONS[name]) === JSON.stringify(settings.locationPermission),
  );

  /** A permission is changed in the system's Settings, so the app leaves and returns. */
  function changePermission(name: string) {
    device.setLocked(true);
    device.settings.setState({ locationPermission: LOCATION_PERMISSIONS[name] });
    device.setLocked(isLocked);
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <label>
        Location
        <select value={permissionName} onChange={event => changePermission(event.target.value)}>
          {Object.keys(LOCATION_PERMISSIONS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Deny notifications"
        isChecked={settings.notificationPermission === 'blocked'}
        onChange={isBlocked =>
          device.settings.setState({ notificationPermission: isBlocked ? 'blocked' : 'granted' })
        }
      />
      <Checkbox
        label="Offline"
        isChecked={!settings.isOnline}
        onChange={isOffline => device.settings.setState({ isOnline: !isOffline })}
      />
      <Checkbox
        label="Storage full"
        isChecked={settings.isDiskFull}
        onChange={isDiskFull => device.settings.setState({ isDiskFull })}
      />
      <Checkbox label="Lock screen" isChecked={isLocked} onChange={onLockChange} />
      <button onClick={onForceQuit}>Force-quit and relaunch</button>
    </fieldset>
  );
}
