import { getVietnamDayStart, toVietnamDate } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { DateTimeDialog } from '../../../shared/components/form/date-time-dialog.component';

interface DateDialogProps {
  initialDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** The device's picker for a date in the form YYYY-MM-DD. Selecting a date closes it. */
export function DateDialog({ initialDate, onSelect, onClose }: DateDialogProps): ReactElement {
  function selectDate(timestamp: Date): void {
    onClose();
    onSelect(toVietnamDate(timestamp));
  }

  return (
    <DateTimeDialog
      mode="date"
      initialValue={getVietnamDayStart(initialDate)}
      onConfirm={selectDate}
      onCancel={onClose}
    />
  );
}
