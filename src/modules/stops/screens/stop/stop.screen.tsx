import type { Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { AppText } from '../../../../shared/components/app-text.component';
import { Badge } from '../../../../shared/components/badge.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Header } from '../../../../shared/components/header.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { STOP_TYPE_APPEARANCES } from '../../../../shared/components/orders/status-badges.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { NavigateButton } from '../../../map';
import { OrderFailureNotice } from '../../../outbox';
import { useOrderStop, type OrderStop } from '../../use-order-stop';
import { ReadOnlyNotice } from './read-only-notice.component';
import { StopTasks } from './stop-tasks.component';
import { useStopViewModel } from './stop.view-model';

function AddressCard({ stop }: { stop: Stop }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Icon name="location-outline" />
        <AppText variant="input" selectable>
          {stop.address}
        </AppText>
      </Row>
      {stop.contactRole ? (
        <Row gap="md">
          <Icon name="person-outline" />
          <AppText variant="input" selectable>
            {stop.contactRole}
          </AppText>
        </Row>
      ) : null}
      <NavigateButton stop={stop} variant="secondary" />
    </Card>
  );
}

function StopDetail(orderStop: OrderStop): ReactElement {
  const { t } = useTranslation();
  const { isCurrent, missingText, completion, openTask, openFirstMissingTask } =
    useStopViewModel(orderStop);
  const { order, leg, stop } = orderStop;

  const header = (
    <Header
      title={stop.name}
      subtitle={t('stops.position', {
        legNumber: leg.seq,
        stopNumber: stop.seq,
        stopCount: leg.stops.length,
      })}
      badge={
        <Badge label={t(`common.stopType.${stop.type}`)} {...STOP_TYPE_APPEARANCES[stop.type]} />
      }
    />
  );
  const footer = isCurrent && (
    <>
      {missingText ? (
        <Notice tone="danger" title={missingText} onPress={openFirstMissingTask} />
      ) : null}
      <ErrorNotice error={completion.error} />
      <Button label={t('stops.completion.complete')} onPress={completion.runTask} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {!isCurrent && <ReadOnlyNotice {...orderStop} />}
      <OrderFailureNotice orderId={order.id} />
      <AddressCard stop={stop} />
      <StopTasks order={order} stop={stop} onOpenTask={isCurrent ? openTask : undefined} />
    </Screen>
  );
}

export function StopScreen({ route }: ScreenProps<'Stop'>): ReactElement {
  const orderStop = useOrderStop(route.params);
  return orderStop ? <StopDetail {...orderStop} /> : <OrderMissingScreen />;
}
