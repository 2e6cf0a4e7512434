import { findMissingStopRequirements, isOrderInTab, type Order, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { IconButton } from '../../../../shared/components/button.component';
import { ListCard } from '../../../../shared/components/card.component';
import { MediaThumbnail } from '../../../../shared/components/media/media-thumbnail.component';
import { SectionLabel } from '../../../../shared/components/section-label.component';
import { useFormatters } from '../../../../shared/formatters';
import { RangeBadge } from '../../components/range-badge.component';
import { styles } from './stop.style';
import type { TaskRouteName } from './stop.view-model';
import { TaskRow } from './task-row.component';

interface TaskProps {
  stop: Stop;
  /** Nothing more will be recorded at this stop. */
  isFinal: boolean;
  onOpen?: () => void;
}

function CheckInTask({ stop: { checkIn, radiusM }, isFinal, onOpen }: TaskProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortTime } = useFormatters();

  function describeCheckIn(): string {
    if (!checkIn && isFinal) return t('stops.notRecorded');
    if (!checkIn) return t('stops.checkIn.hint', { radius: formatDistance(radiusM) });
    return t('stops.checkIn.summary', {
      time: formatShortTime(checkIn.deviceTime),
      distance: formatDistance(checkIn.distanceM),
    });
  }

  return (
    <TaskRow
      icon="location-outline"
      title={t('stops.checkIn.title')}
      subtitle={describeCheckIn()}
      isDone={checkIn !== null}
      records={checkIn ? [checkIn] : []}
      onPress={checkIn ? undefined : onOpen}
    >
      {checkIn && !checkIn.inRange && (
        <>
          <RangeBadge inRange={false} />
          <AppText color="secondary">{checkIn.note}</AppText>
        </>
      )}
    </TaskRow>
  );
}

function PhotosTask({ stop, isFinal, onOpen }: TaskProps): ReactElement {
  const { t } = useTranslation();
  const { photos, minPhotos } = stop;
  const photoCount = photos.length;

  function describePhotos(): string {
    if (photoCount === 0 && isFinal) return t('stops.notRecorded');
    if (photoCount > minPhotos) return t('stops.photos.taken', { photoCount });
    if (minPhotos === 0) return t('stops.optional');
    return t('stops.photos.takenOfMinimum', { photoCount, minPhotos });
  }

  return (
    <TaskRow
      icon="camera-outline"
      title={t('stops.photos.title')}
      subtitle={describePhotos()}
      isDone={photoCount > 0 && !findMissingStopRequirements(stop)?.missingPhotoCount}
      records={photos}
      onPress={onOpen}
    >
      {photoCount > 0 && (
        <>
          {photos.map(photo => (
            <MediaThumbnail key={photo.id} media={photo} />
          ))}
          {onOpen && (
            <IconButton
              icon="add"
              color="primary"
              accessibilityLabel={t('stops.photos.add')}
              onPress={onOpen}
              style={styles.addPhoto}
            />
          )}
        </>
      )}
    </TaskRow>
  );
}

function SignatureTask({ stop, isFinal, onOpen }: TaskProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { signature, signatureRequired } = stop;

  function describeSignature(): string {
    if (!signature && isFinal) return t('stops.notRecorded');
    if (!signature) return t(signatureRequired ? 'stops.signature.hint' : 'stops.optional');
    const { recipientName, quantity } = signature;
    if (quantity === null) return recipientName;
    return t('stops.signature.summary', { recipientName, quantity: formatNumber(quantity) });
  }

  return (
    <TaskRow
      icon="create-outline"
      title={t('stops.signature.title')}
      subtitle={describeSignature()}
      isDone={signature !== null}
      records={signature ? [signature] : []}
      onPress={onOpen}
    >
      {signature && <MediaThumbnail media={signature} style={styles.signature} />}
    </TaskRow>
  );
}

function countRequiredTasks(stop: Stop): { doneCount: number; requiredCount: number } {
  const requiredCount = 1 + Number(stop.minPhotos > 0) + Number(stop.signatureRequired);
  const missingCount = Object.values(findMissingStopRequirements(stop) ?? {}).filter(
    Boolean,
  ).length;
  return { doneCount: requiredCount - missingCount, requiredCount };
}

interface StopTasksProps {
  order: Order;
  stop: Stop;
  /** Undefined when the stop is read-only. */
  onOpenTask?: (routeName: TaskRouteName) => void;
}

export function StopTasks({ order, stop, onOpenTask }: StopTasksProps): ReactElement {
  const { t } = useTranslation();
  const isFinal = stop.status === 'completed' || isOrderInTab(order, 'done');

  function getTaskProps(routeName: TaskRouteName): TaskProps {
    return { stop, isFinal, onOpen: onOpenTask && (() => onOpenTask(routeName)) };
  }

  return (
    <>
      {isFinal ? (
        <SectionLabel label={t('stops.recorded')} />
      ) : (
        <SectionLabel
          label={t('stops.toDo')}
          detail={t('stops.taskProgress', countRequiredTasks(stop))}
        />
      )}
      <ListCard>
        <CheckInTask {...getTaskProps('CheckIn')} />
        <PhotosTask {...getTaskProps('StopCamera')} />
        {stop.type === 'delivery' && <SignatureTask {...getTaskProps('Signature')} />}
      </ListCard>
    </>
  );
}
