import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Image, Pressable, View } from 'react-native';
import { useDeviceServices } from '../../src/core/device-services.context';
import type {
  CameraViewProps,
  DateTimePickerProps,
  RemoteImageProps,
  SignaturePadProps,
} from '../../src/core/services/views';
import { DOT_PNG_BASE64, PHOTO_JPEG_BASE64, SIGNATURE_PNG_BASE64 } from './fake-images';

/** Is ready while it is active. `accessibilityState.selected` shows the torch. */
export function FakeCameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps): ReactElement {
  const { fileStorage } = useDeviceServices();
  const reportStatus = useEffectEvent(onStatusChange);

  useEffect(() => reportStatus({ isReady: isActive, hasTorch: true }), [isActive]);
  useImperativeHandle(ref, () => ({
    capturePhoto: async filePath => {
      if (!isActive) throw new Error('capturePhoto requires isActive to be true');
      await fileStorage.writeBase64File(filePath, PHOTO_JPEG_BASE64);
    },
  }));

  return <View testID="camera-view" accessibilityState={{ selected: isTorchOn }} />;
}

/** A press on `signature-pad` draws a signature, and a press on `signature-pad-dot` one dot. */
export function FakeSignaturePad({ ref, onDrawingChange }: SignaturePadProps): ReactElement {
  const drawingRef = useRef<string | null>(null);

  function setDrawing(base64Png: string | null): void {
    drawingRef.current = base64Png;
    onDrawingChange(base64Png !== null);
  }

  useImperativeHandle(ref, () => ({
    readSignature: async () => drawingRef.current,
    clearSignature: () => setDrawing(null),
  }));

  return (
    <View>
      <Pressable testID="signature-pad" onPress={() => setDrawing(SIGNATURE_PNG_BASE64)} />
      <Pressable testID="signature-pad-dot" onPress={() => setDrawing(DOT_PNG_BASE64)} />
    </View>
  );
}

/** `fireEvent(picker, 'confirm', date)` and `fireEvent(picker, 'cancel')` reach the props. */
export function FakeDateTimePicker({ initialValue }: DateTimePickerProps): ReactElement {
  return (
    <View testID="date-time-picker" accessibilityValue={{ text: initialValue.toISOString() }} />
  );
}

export function FakeRemoteImage({ uri, headers, ...props }: RemoteImageProps): ReactElement {
  return <Image testID="remote-image" source={{ uri, headers }} {...props} />;
}
