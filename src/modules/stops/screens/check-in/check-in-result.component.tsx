import { isPoorAccuracy, toVietnamTime } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { TextField } from '../../../../shared/components/form/text-field.component';
import { Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { useFormatters } from '../../../../shared/formatters';
import { RangeBadge } from '../../components/range-badge.component';
import { styles } from './check-in.style';
import type { CheckInViewModel, MeasuredPosition } from './check-in.view-model';
import { RangeDiagram } from './range-diagram.component';

interface ResultProps {
  position: MeasuredPosition;
  viewModel: CheckInViewModel;
}

export function CheckInResult({
  radiusM,
  position,
  viewModel: { savedCheckIn, control, readAgain },
}: ResultProps & { radiusM: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const accuracy = formatDistance(position.accuracyM);

  return (
    <>
      <Card style={styles.distanceCard}>
        <RangeDiagram radiusM={radiusM} measurement={position} />
        <Row gap="md" justify="center" isWrapping>
          <AppText variant="keyFigure">{formatDistance(position.distanceM)}</AppText>
          <RangeBadge inRange={position.inRange} />
        </Row>
        <AppText color="secondary" align="center">
          {t('stops.checkIn.distanceDetail', { accuracy })}
        </AppText>
      </Card>
      {savedCheckIn && (
        <Notice
          tone="success"
          title={t('stops.checkIn.saved', { time: toVietnamTime(savedCheckIn.deviceTime) })}
          message={savedCheckIn.note}
        />
      )}
      {isPoorAccuracy(position.accuracyM) && (
        <Notice
          tone="warning"
          title={t('stops.checkIn.poorAccuracyTitle')}
          message={t('stops.checkIn.poorAccuracyMessage', { accuracy })}
        />
      )}
      {!savedCheckIn && !position.inRange && (
        <>
          <Button
            label={t('stops.checkIn.readAgain')}
            icon="locate-outline"
            variant="outline"
            isCompact
            onPress={readAgain}
          />
          <TextField
            control={control}
            name="note"
            label={t('stops.checkIn.note')}
            hint={t('stops.checkIn.noteHint')}
            multiline
            style={styles.note}
          />
        </>
      )}
    </>
  );
}

export function CheckInResultActions({ position, viewModel }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { savedCheckIn, needsPhotos, closeScreen } = viewModel;

  if (!savedCheckIn) {
    return (
      <>
        <ErrorNotice error={viewModel.saveError} />
        <Button
          label={t(position.inRange ? 'stops.checkIn.save' : 'stops.checkIn.saveOutOfRange')}
          isLoading={viewModel.isSaving}
          onPress={viewModel.submitCheckIn}
        />
      </>
    );
  }

  if (!needsPhotos) return <Button label={t('common.done')} onPress={closeScreen} />;
  return (
    <Row gap="md">
      <Button label={t('common.done')} variant="outline" isFlexible onPress={closeScreen} />
      <Button
        label={t('stops.photos.take')}
        icon="camera"
        onPress={viewModel.openCamera}
        style={{ flex: 2 }}
      />
    </Row>
  );
}
