import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../core/device-services.context';
import type { DateTimePickerProps } from '../../../core/services/views';

type DateTimeDialogProps = Pick<
  DateTimePickerProps,
  'mode' | 'initialValue' | 'onConfirm' | 'onCancel'
>;

/** The device's picker in the user's language. It is open for as long as it is mounted. */
export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  return (
    <DateTimePicker
      languageCode={i18n.language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      {...props}
    />
  );
}
