import { findCurrentStop, findStartableLeg, type Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/button.component';
import { Row } from '../../../../shared/components/layout.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import type { OrderDetailViewModel } from './order-detail.view-model';

interface NextStepProps {
  order: Order;
  viewModel: OrderDetailViewModel;
}

/** The pinned main action of Order detail. */
export function NextStep({ order, viewModel }: NextStepProps): ReactElement | null {
  const { t } = useTranslation();
  const { acceptance, legStart } = viewModel;
  const startableLeg = findStartableLeg(order);
  const currentStop = findCurrentStop(order);

  if (order.status === 'assigned' || acceptance.isRunning) {
    return (
      <>
        <ErrorNotice error={acceptance.error} />
        <Row gap="md">
          <Button
            label={t('orders.reject')}
            variant="dangerOutline"
            isFlexible
            isDisabled={acceptance.isRunning}
            onPress={() => viewModel.setIsRejectSheetOpen(true)}
          />
          <Button
            label={t('orders.accept')}
            icon="checkmark"
            isLoading={acceptance.isRunning}
            onPress={acceptance.runTask}
            style={{ flex: 2 }}
          />
        </Row>
      </>
    );
  }

  if (startableLeg) {
    return (
      <>
        <ErrorNotice error={legStart.error} />
        <Button
          label={t('orders.startLeg', { legNumber: startableLeg.seq })}
          icon="play"
          isLoading={legStart.isRunning}
          onPress={() => legStart.runTask(startableLeg)}
        />
      </>
    );
  }

  if (!currentStop) return null;
  return (
    <Button
      label={t(currentStop.checkIn ? 'orders.continueAtStop' : 'orders.goToNextStop')}
      trailingIcon="arrow-forward"
      onPress={() => viewModel.openStop(currentStop)}
    />
  );
}
