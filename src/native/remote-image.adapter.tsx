import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { RemoteImageProps } from '../core/services/views';

export function NativeRemoteImage({ uri, headers, ...imageProps }: RemoteImageProps): ReactElement {
  // Android forwards request headers only when source is an array.
  return <Image source={[{ uri, headers }]} {...imageProps} />;
}
