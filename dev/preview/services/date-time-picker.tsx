import { toVietnamDate, toVietnamTime } from '@kilopost/domain';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/core/services/views';
import { SystemDialog } from '../components/system-dialog.component';

export function BrowserDateTimePicker({
  mode,
  initialValue,
  languageCode,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const initialDate = toVietnamDate(initialValue);
  const initialTime = toVietnamTime(initialValue);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    const [date, time = initialTime] = target.value.split('T');
    setValue(new Date(`${date}T${time}+07:00`));
  }

  return (
    <SystemDialog
      title={value.toLocaleDateString(languageCode, {
        dateStyle: 'full',
        timeZone: 'Asia/Ho_Chi_Minh',
      })}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      onClose={isConfirmed => (isConfirmed ? onConfirm(value) : onCancel())}
    >
      <input
        required
        aria-label="Date"
        data-testid="date-time-input"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        defaultValue={mode === 'date' ? initialDate : `${initialDate}T${initialTime}`}
        max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
        onChange={handleChange}
      />
    </SystemDialog>
  );
}
