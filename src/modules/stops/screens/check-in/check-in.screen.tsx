import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ScreenProps } from '../../../../core/route-params';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Header } from '../../../../shared/components/header.component';
import { Column } from '../../../../shared/components/layout.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { Screen } from '../../../../shared/components/screen.component';
import { EmptyState } from '../../../../shared/components/states.component';
import { POSITION_TIMEOUT_MS } from '../../../../shared/location/read-fresh-position';
import { colors } from '../../../../shared/theme';
import { CancellationNotice } from '../../components/cancellation-notice.component';
import { useOrderStop, type OrderStop } from '../../use-order-stop';
import { CheckInResult, CheckInResultActions } from './check-in-result.component';
import { styles } from './check-in.style';
import { useCheckInViewModel } from './check-in.view-model';

function ReadingProgress(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.progress}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText role="heading" variant="header" align="center">
        {t('stops.checkIn.locatingTitle')}
      </AppText>
      <AppText color="secondary" align="center">
        {t('stops.checkIn.locatingMessage', { seconds: POSITION_TIMEOUT_MS / 1000 })}
      </AppText>
    </Column>
  );
}

function CheckInSteps(orderStop: OrderStop): ReactElement {
  const { t } = useTranslation();
  const viewModel = useCheckInViewModel(orderStop);
  const { position, isReading, readAgain } = viewModel;
  const { access, requestAccess, openSettings } = viewModel.permission;
  const { order, stop } = orderStop;
  const header = <Header title={t('stops.checkIn.title')} subtitle={stop.name} leading="close" />;

  if (position) {
    return (
      <Screen
        header={header}
        footer={<CheckInResultActions position={position} viewModel={viewModel} />}
      >
        <CancellationNotice order={order} />
        <CheckInResult radiusM={stop.radiusM} position={position} viewModel={viewModel} />
      </Screen>
    );
  }

  if (access && access !== 'granted') {
    const canPrompt = access === 'requestable';
    const accessButton = canPrompt ? (
      <Button label={t('stops.checkIn.allowLocation')} onPress={requestAccess} />
    ) : (
      <Button label={t('common.openSettings')} icon="settings-outline" onPress={openSettings} />
    );
    return (
      <Screen header={header} footer={accessButton}>
        <EmptyState
          icon="location-outline"
          tone={canPrompt ? 'primary' : 'danger'}
          title={t(`stops.checkIn.accessTitle.${access}`)}
          message={t(`stops.checkIn.accessMessage.${access}`)}
        />
      </Screen>
    );
  }

  if (isReading) {
    return (
      <Screen header={header}>
        <ReadingProgress />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.retry')} icon="refresh" onPress={readAgain} />}
    >
      <EmptyState
        icon="locate-outline"
        tone="danger"
        title={t('stops.checkIn.noFixTitle')}
        message={t('stops.checkIn.noFixMessage')}
      />
    </Screen>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactElement {
  const orderStop = useOrderStop(route.params);
  return orderStop ? <CheckInSteps {...orderStop} /> : <OrderMissingScreen />;
}
