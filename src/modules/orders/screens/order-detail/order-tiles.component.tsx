import { canLogExpenses, computeExpenseTotals, listStops, type Order } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Card } from '../../../../shared/components/card.component';
import { IconCircle, type IconName } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { useFormatters } from '../../../../shared/formatters';
import { spacing } from '../../../../shared/theme';
import { selectRefusedExpenses, useAppSelector } from '../../../outbox';

interface TileProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon, title, detail, onPress }: TileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconCircle name={icon} size={36} />
      <Column>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="muted">
          {detail}
        </AppText>
      </Column>
    </Card>
  );
}

export function OrderTiles({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const orderId = order.id;
  const refusedExpenses = useAppSelector(state => selectRefusedExpenses(state, orderId));
  const hasExpenses = order.expenses.length + refusedExpenses.length > 0;
  const { total } = computeExpenseTotals(order.expenses);

  return (
    <Row gap="md" isWrapping>
      <Tile
        icon="map-outline"
        title={t('orders.map')}
        detail={t('common.stopCount', { count: listStops(order).length })}
        onPress={() => navigation.navigate('Map', { orderId })}
      />
      {(canLogExpenses(order) || hasExpenses) && (
        <Tile
          icon="receipt-outline"
          title={t('orders.expenses')}
          detail={hasExpenses ? formatMoney(total) : t('orders.noExpenses')}
          onPress={() => navigation.navigate('ExpenseList', { orderId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The tiles stack when large fonts or a long amount leave no room for two.
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
});
