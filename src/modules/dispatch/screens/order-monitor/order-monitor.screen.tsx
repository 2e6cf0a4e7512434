import { listStops, type Order } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ScreenProps } from '../../../../core/route-params';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Chip, ChipRow } from '../../../../shared/components/chip.component';
import { Header } from '../../../../shared/components/header.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderStatusBadge } from '../../../../shared/components/orders/status-badges.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useFormatters } from '../../../../shared/formatters';
import { useRefreshControl } from '../../../../shared/hooks/use-refresh-control';
import { QueryFallback, StaleDataNotice } from '../../../../shared/query/query-states.component';
import { colors } from '../../../../shared/theme';
import { OrderExpenseReview } from '../../../expenses';
import { OrderMapPreview } from '../../../map';
import { MenuButton } from '../../components/menu-button.component';
import { LegProgressCard } from './leg-progress-card.component';
import { styles } from './order-monitor.style';
import { useOrderMonitorViewModel } from './order-monitor.view-model';

function OrderSummary({ order }: { order: Order }): ReactElement {
  const { formatDay } = useFormatters();
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <AppText variant="detail" color="muted">
            {formatDay(order.plannedDate)}
          </AppText>
          <OrderStatusBadge status={order.status} />
        </Row>
        <AppText variant="rowTitle">{order.customerName}</AppText>
        {order.cargoNote !== '' && <AppText color="secondary">{order.cargoNote}</AppText>}
      </Column>
    </Card>
  );
}

function OrderProgress({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<'stops' | 'expenses'>('stops');

  return (
    <>
      {order.rejectReason !== null && (
        <Notice
          tone="danger"
          icon="chatbox-outline"
          title={t('dispatch.monitor.rejectedBy', { driverName: order.driver?.fullName })}
          message={order.rejectReason}
        />
      )}
      <OrderSummary order={order} />
      {listStops(order).length > 0 && (
        <OrderMapPreview
          order={order}
          onPress={() => navigation.navigate('MonitorMap', { orderId: order.id })}
        />
      )}
      <ChipRow>
        <Chip
          label={t('dispatch.monitor.stops')}
          isSelected={section === 'stops'}
          onPress={() => setSection('stops')}
        />
        <Chip
          label={t('dispatch.monitor.expenses', { expenseCount: order.expenses.length })}
          isSelected={section === 'expenses'}
          onPress={() => setSection('expenses')}
        />
      </ChipRow>
      {section === 'stops' ? (
        order.legs.map(leg => <LegProgressCard key={leg.id} order={order} leg={leg} />)
      ) : (
        <OrderExpenseReview order={order} />
      )}
    </>
  );
}

export function OrderMonitorScreen({ route }: ScreenProps<'OrderMonitor'>): ReactElement {
  const { t } = useTranslation();
  const { query, menuOptions, isCancelling, needsReissue, duplicateOrder } =
    useOrderMonitorViewModel(route.params.orderId);
  const refreshControl = useRefreshControl(query.refetch);
  const order = query.data;

  if (!order) {
    return (
      <Screen
        header={<Header title={t('dispatch.monitor.title')} />}
        refreshControl={refreshControl}
      >
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const driverText = [order.driver?.fullName ?? t('dispatch.noDriver'), order.driver?.vehiclePlate]
    .filter(Boolean)
    .join(' · ');
  const menu = isCancelling ? (
    <ActivityIndicator
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  ) : (
    <MenuButton
      accessibilityLabel={t('dispatch.monitor.menu')}
      title={order.code}
      options={menuOptions}
    />
  );
  return (
    <Screen
      header={<Header title={order.code} subtitle={driverText} actions={menu} />}
      footer={
        needsReissue && (
          <Button
            label={t('dispatch.monitor.duplicate')}
            icon="copy-outline"
            onPress={duplicateOrder}
          />
        )
      }
      refreshControl={refreshControl}
    >
      <StaleDataNotice query={query} />
      <OrderProgress order={order} />
    </Screen>
  );
}
