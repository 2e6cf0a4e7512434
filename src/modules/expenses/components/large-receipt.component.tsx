import type { Photo } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MediaThumbnail } from '../../../shared/components/media/media-thumbnail.component';

/** Leaves room for the amount and one notice on a small phone. */
const WINDOW_HEIGHT_FRACTION = 1 / 3;

export function LargeReceipt({ receipt }: { receipt: Photo }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <MediaThumbnail media={receipt} isLarge style={{ height: height * WINDOW_HEIGHT_FRACTION }} />
  );
}
