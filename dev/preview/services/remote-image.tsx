import axios from 'axios';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import type { RemoteImageProps } from '../../../src/core/services/views';
import { httpAdapter } from './network';

/** An img element cannot send headers, so the file is downloaded first and shown from a blob URL. */
function DownloadedImage({ uri, headers, ...imageProps }: RemoteImageProps): ReactElement {
  const [blobUrl, setBlobUrl] = useState<string>();
  const [isDownloading, setIsDownloading] = useState(true);

  const downloadImage = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const response = await axios.get<Blob>(uri, {
        adapter: httpAdapter,
        headers,
        signal,
        responseType: 'blob',
      });
      const newBlobUrl = URL.createObjectURL(response.data);
      signal.addEventListener('abort', () => URL.revokeObjectURL(newBlobUrl));
      setBlobUrl(newBlobUrl);
    } catch {
      if (!signal.aborted) imageProps.onError?.();
    }
    setIsDownloading(false);
  });

  useEffect(() => {
    const controller = new AbortController();
    void downloadImage(controller.signal);
    return () => controller.abort();
  }, []);

  return (
    <Image
      {...imageProps}
      source={{ uri: blobUrl }}
      testID={isDownloading ? 'downloading-image' : undefined}
    />
  );
}

export function BrowserRemoteImage(props: RemoteImageProps): ReactElement {
  // As on a phone, a new address or header value starts a new download.
  return <DownloadedImage key={JSON.stringify([props.uri, props.headers])} {...props} />;
}
