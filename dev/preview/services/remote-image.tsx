import axios from 'axios';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import type { RemoteImageProps } from '../../../src/core/services/views';
import { httpAdapter } from './network';

/** The returned URL is valid until `signal` aborts. */
async function downloadToBlobUrl(
  uri: string,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<string> {
  const response = await axios.get<Blob>(uri, {
    adapter: httpAdapter,
    headers,
    signal,
    responseType: 'blob',
  });
  const blobUrl = URL.createObjectURL(response.data);
  signal.addEventListener('abort', () => URL.revokeObjectURL(blobUrl));
  return blobUrl;
}

/** An img element cannot send headers, so the file is downloaded first and shown from a blob URL. */
function DownloadedImage({ uri, headers, ...imageProps }: RemoteImageProps): ReactElement {
  const [blobUrl, setBlobUrl] = useState<string>();
  const [isDownloading, setIsDownloading] = useState(true);

  const startDownload = useEffectEvent((signal: AbortSignal) =>
    downloadToBlobUrl(uri, headers, signal)
      .then(setBlobUrl, () => {
        if (!signal.aborted) imageProps.onError?.();
      })
      .finally(() => setIsDownloading(false)),
  );

  useEffect(() => {
    const controller = new AbortController();
    void startDownload(controller.signal);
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
