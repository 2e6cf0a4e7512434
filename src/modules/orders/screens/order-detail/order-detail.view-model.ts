import type { Leg, Order, Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useSaveActions } from '../../../outbox';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface OrderDetailViewModel {
  acceptance: AsyncTask;
  legStart: AsyncTask<[Leg]>;
  isRejectSheetOpen: boolean;
  setIsRejectSheetOpen: (isOpen: boolean) => void;
  rejectOrder: (reason: string) => Promise<void>;
  openStop: (stop: Stop) => void;
}

export function useOrderDetailViewModel({ id: orderId }: Order): OrderDetailViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveActions } = useSaveActions();
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);

  function openStop(stop: Stop): void {
    navigation.navigate('Stop', { orderId, stopId: stop.id });
  }

  const acceptance = useAsyncTask(async () => {
    if (!(await saveActions(orderId, [{ kind: 'acceptOrder', orderId }]))) return;
    showToast(t('orders.accepted'));
    // "Start leg" replaces the button, and the second tap of a double tap must not start the trip.
    await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  const legStart = useAsyncTask(async ({ id, seq, stops: [firstStop] }: Leg) => {
    if (!(await saveActions(orderId, [{ kind: 'startLeg', legId: id }]))) return;
    showToast(t('orders.legStarted', { legNumber: seq }));
    if (firstStop) openStop(firstStop);
  });

  async function rejectOrder(reason: string): Promise<void> {
    if (await saveActions(orderId, [{ kind: 'rejectOrder', orderId, reason }]))
      showToast(t('orders.rejected'));
  }

  return { acceptance, legStart, isRejectSheetOpen, setIsRejectSheetOpen, rejectOrder, openStop };
}
