import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../core/services/views';

const VIETNAM_TIME_ZONE_NAME = 'Asia/Ho_Chi_Minh';

interface AndroidDialogProps extends Omit<DateTimePickerProps, 'mode'> {
  mode: 'date' | 'time';
}

// The library's own component reopens its dialog whenever a callback prop changes.
function AndroidDialog(props: AndroidDialogProps): null {
  const { mode, confirmLabel, cancelLabel } = props;
  const [initialValue] = useState(props.initialValue);
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelDialog = useEffectEvent(props.onCancel);

  useEffect(() => {
    let isOpen = true;
    function closeDialog(value?: Date): void {
      if (!isOpen) return;
      isOpen = false;
      if (value) confirmValue(value);
      else cancelDialog();
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      timeZoneName: VIETNAM_TIME_ZONE_NAME,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, value) => closeDialog(value),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      // dismiss() rejects only without an activity, and then no dialog is left to close.
      if (isOpen) DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
      isOpen = false;
    };
  }, [mode, initialValue, confirmLabel, cancelLabel]);

  return null;
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState<Date>();
  if (selectedDate) {
    return <AndroidDialog key="time" {...props} mode="time" initialValue={selectedDate} />;
  }
  const onConfirm = props.mode === 'date' ? props.onConfirm : setSelectedDate;
  return <AndroidDialog key="date" {...props} mode="date" onConfirm={onConfirm} />;
}

function ToolbarButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <TouchableOpacity accessibilityRole="button" style={styles.button} onPress={onPress}>
      <Text style={[styles.buttonLabel, { color: PlatformColor('AccentColor') }]}>{label}</Text>
    </TouchableOpacity>
  );
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, initialValue, languageCode, confirmLabel, cancelLabel, onConfirm, onCancel } =
    props;
  const [value, setValue] = useState(initialValue);
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const backgroundColor = PlatformColor('systemBackground');

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={onCancel} />
        <View style={[styles.sheet, { backgroundColor, paddingBottom }]}>
          <View style={styles.toolbar}>
            <ToolbarButton label={cancelLabel} onPress={onCancel} />
            <ToolbarButton label={confirmLabel} onPress={() => onConfirm(value)} />
          </View>
          <DateTimePicker
            style={styles.picker}
            mode={mode}
            display="spinner"
            value={value}
            timeZoneName={VIETNAM_TIME_ZONE_NAME}
            // iOS takes the hour format from the locale, and plain `en` has a 12-hour clock.
            locale={languageCode === 'en' ? 'en_GB' : languageCode}
            onValueChange={(_event, nextValue) => setValue(nextValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  dismissArea: { flex: 1 },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { minHeight: 54, justifyContent: 'center', paddingHorizontal: 24 },
  buttonLabel: { fontSize: 17, fontWeight: '600' },
  picker: { alignSelf: 'center' },
});
