import { isPoorAccuracy, type CheckIn, type Signature, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { Icon, type IconName } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { MediaThumbnail } from '../../../../shared/components/media/media-thumbnail.component';
import { Notice } from '../../../../shared/components/notice.component';
import { useFormatters } from '../../../../shared/formatters';
import { formatLaterTime } from './format-later-time';
import { styles } from './order-monitor.style';

function FactLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={15} />
      <AppText variant="detail" color="secondary">
        {text}
      </AppText>
    </Row>
  );
}

function CheckInFacts({
  checkIn,
  completedAt,
}: {
  checkIn: CheckIn;
  completedAt: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDistance, formatShortTime } = formatters;
  const { deviceTime, serverTime } = checkIn;
  return (
    <Column gap="xs">
      <FactLine
        icon="time-outline"
        text={t('dispatch.monitor.checkedIn', {
          deviceTime: formatShortTime(deviceTime),
          serverTime: serverTime && formatLaterTime(formatters, deviceTime, serverTime),
        })}
      />
      <FactLine
        icon="locate-outline"
        text={t('dispatch.monitor.checkInPosition', {
          distance: formatDistance(checkIn.distanceM),
          accuracy: formatDistance(checkIn.accuracyM),
        })}
      />
      {checkIn.inRange && checkIn.note !== null && (
        <FactLine icon="chatbox-outline" text={checkIn.note} />
      )}
      {completedAt !== null && (
        <FactLine
          icon="checkmark-done-outline"
          text={t('dispatch.monitor.stopCompleted', { time: formatShortTime(completedAt) })}
        />
      )}
    </Column>
  );
}

function CheckInFlags({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <>
      {!checkIn.inRange && (
        <Notice
          tone="warning"
          title={t('dispatch.monitor.outOfRangeBy', {
            distance: formatDistance(checkIn.distanceM),
          })}
          message={checkIn.note}
        />
      )}
      {checkIn.isMocked && (
        <Notice
          tone="warning"
          title={t('dispatch.mockedPosition')}
          message={t('dispatch.monitor.mockedMessage')}
        />
      )}
      {isPoorAccuracy(checkIn.accuracyM) && (
        <Notice
          tone="warning"
          title={t('dispatch.poorAccuracy')}
          message={t('dispatch.monitor.poorAccuracyMessage', {
            accuracy: formatDistance(checkIn.accuracyM),
          })}
        />
      )}
    </>
  );
}

function SignatureSummary({ signature }: { signature: Signature }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { recipientName, quantity } = signature;
  return (
    <Row gap="md">
      <MediaThumbnail media={signature} style={styles.signature} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{t('dispatch.monitor.signedBy', { recipientName })}</AppText>
        {quantity !== null && (
          <AppText variant="detail" color="muted">
            {t('media.quantity', { quantity: formatNumber(quantity) })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** Everything that the server has received for a stop. */
export function StopEvidence({ stop }: { stop: Stop }): ReactElement {
  const { checkIn, completedAt, photos, signature } = stop;
  return (
    <>
      {checkIn && <CheckInFacts checkIn={checkIn} completedAt={completedAt} />}
      {checkIn && <CheckInFlags checkIn={checkIn} />}
      {photos.length > 0 && (
        <Row isWrapping>
          {photos.map(photo => (
            <MediaThumbnail key={photo.id} media={photo} />
          ))}
        </Row>
      )}
      {signature && <SignatureSummary signature={signature} />}
    </>
  );
}
