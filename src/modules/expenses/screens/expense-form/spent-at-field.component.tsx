import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeDialog } from '../../../../shared/components/form/date-time-dialog.component';
import { SelectField } from '../../../../shared/components/form/select-field.component';
import { useFormatters } from '../../../../shared/formatters';
import { findSpentAtErrorMessage, type ExpenseFormControl } from './expense-form.schema';

interface SpentAtFieldProps {
  control: ExpenseFormControl;
  plannedDate: string;
}

/** The native picker takes no limits, so a value outside the range is flagged without waiting for Save. */
export function SpentAtField({ control, plannedDate }: SpentAtFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { field } = useController({ control, name: 'spentAt' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTime(time: Date): void {
    setIsPickerOpen(false);
    field.onChange(time.toISOString());
  }

  return (
    <>
      <SelectField
        label={t('expenses.form.spentAt')}
        icon="calendar-outline"
        valueText={formatDayAndTime(field.value)}
        errorMessage={findSpentAtErrorMessage(t, field.value, plannedDate)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="datetime"
          initialValue={new Date(field.value)}
          onConfirm={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
