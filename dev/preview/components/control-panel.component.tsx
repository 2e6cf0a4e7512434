import { EXPENSE_TYPES } from '@kilopost/domain';
import type { ReactElement } from 'react';
import type { CameraAccess, LocationAccess } from '../../../src/core/services/permissions';
import type { PositionPreset } from '../phone-settings';
import { updateSettings, usePhoneSettings } from '../phone-settings.store';
import { OptionGroup, type Option } from './option-group.component';
import { TestLoginTable } from './test-login-table.component';

const POSITION_OPTIONS: Option<PositionPreset>[] = [
  { value: 'at_stop', label: 'At the current stop' },
  { value: 'near_stop', label: '120 m away' },
  { value: 'far_from_stop', label: '800 m away' },
  { value: 'poor_accuracy', label: 'Poor accuracy' },
  { value: 'mocked', label: 'Mocked' },
  { value: 'no_fix', label: 'No fix' },
];

const CAMERA_ACCESS_OPTIONS: Option<CameraAccess>[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'requestable', label: 'Ask' },
  { value: 'denied', label: 'Denied' },
];

const LOCATION_ACCESS_OPTIONS: Option<LocationAccess>[] = [
  ...CAMERA_ACCESS_OPTIONS,
  { value: 'approximate', label: 'Approximate' },
  { value: 'services_off', label: 'GPS off' },
];

const RECEIPT_OPTIONS = EXPENSE_TYPES.map(type => ({
  value: type,
  label: type.charAt(0).toUpperCase() + type.slice(1),
}));

export function ControlPanel(): ReactElement {
  const settings = usePhoneSettings();

  return (
    <div className="control-panel">
      <TestLoginTable />
      <fieldset className="control-group chip-row">
        <legend>Phone</legend>
        <label className="chip">
          <input
            type="checkbox"
            checked={settings.isAirplaneModeOn}
            onChange={event => updateSettings({ isAirplaneModeOn: event.target.checked })}
          />
          Airplane mode
        </label>
        <button className="chip" onClick={() => location.reload()}>
          Restart the app
        </button>
      </fieldset>
      <OptionGroup
        title="Position"
        options={POSITION_OPTIONS}
        value={settings.position}
        onChange={position => updateSettings({ position })}
      />
      <OptionGroup
        title="Location permission"
        options={LOCATION_ACCESS_OPTIONS}
        value={settings.locationAccess}
        onChange={locationAccess => updateSettings({ locationAccess })}
      />
      <OptionGroup
        title="Camera permission"
        options={CAMERA_ACCESS_OPTIONS}
        value={settings.cameraAccess}
        onChange={cameraAccess => updateSettings({ cameraAccess })}
      />
      <OptionGroup
        title="Receipt in front of the camera"
        options={RECEIPT_OPTIONS}
        value={settings.receiptType}
        onChange={receiptType => updateSettings({ receiptType })}
      />
    </div>
  );
}
