import type { Ref } from 'react';
import type { ImageResizeMode, ImageStyle, StyleProp } from 'react-native';

export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY_PERCENT = 75;

export interface CameraHandle {
  /** Writes an upright JPEG to `filePath`, a FileStorage path, so no photo is ever in a temporary directory. */
  capturePhoto: (filePath: string) => Promise<void>;
}

export interface CameraStatus {
  /** `capturePhoto` rejects while this is false. */
  isReady: boolean;
  hasTorch: boolean;
}

/** The back camera's viewfinder. It fills its parent and requires granted camera access. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** What the user is photographing. */
  subject: 'cargo' | 'receipt';
  /** False releases the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  onStatusChange: (status: CameraStatus) => void;
  onError: (error: Error) => void;
}

export interface SignaturePadHandle {
  /** Resolves the drawing as a base64 PNG trimmed to its strokes, or null for an empty pad. */
  readSignature: () => Promise<string | null>;
  clearSignature: () => void;
}

/** A drawing surface that fills its parent. The PNG's background may be transparent. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** Called with true at each stroke, and with false when the pad is cleared or reloaded. */
  onDrawingChange: (hasStrokes: boolean) => void;
}

/** The platform's picker, showing Vietnam time. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  initialValue: Date;
  languageCode: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** An image that the API serves only with request headers. */
export interface RemoteImageProps {
  uri: string;
  headers: Record<string, string>;
  style?: StyleProp<ImageStyle>;
  resizeMode?: ImageResizeMode;
  onLoad?: () => void;
  onError?: () => void;
}
