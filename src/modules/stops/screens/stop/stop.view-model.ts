import { findCurrentStop, findMissingStopRequirements, type Stop } from '@kilopost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import { hideToast, showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { selectOrder, useDriverSync, useSaveActions } from '../../../outbox';
import type { OrderStop } from '../../use-order-stop';

export type TaskRouteName = 'CheckIn' | 'StopCamera' | 'Signature';

interface StopViewModel {
  /** Only the current stop can be changed. */
  isCurrent: boolean;
  /** One line for each unmet requirement. Empty until the driver has tried to complete the stop. */
  missingText: string;
  completion: AsyncTask;
  openTask: (routeName: TaskRouteName) => void;
  openFirstMissingTask: () => void;
}

function describeMissingRequirements(t: TFunction, stop: Stop): string {
  const missing = findMissingStopRequirements(stop);
  const lines: string[] = [];
  if (missing?.isCheckInMissing) lines.push(t('stops.completion.checkInNeeded'));
  if (missing?.missingPhotoCount)
    lines.push(t('stops.completion.photosNeeded', { count: missing.missingPhotoCount }));
  if (missing?.isSignatureMissing) lines.push(t('stops.completion.signatureNeeded'));
  return lines.join('\n');
}

export function useStopViewModel({ order, leg, stop }: OrderStop): StopViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { store } = useDriverSync();
  const { saveActions } = useSaveActions();
  const [hasAttemptedCompletion, setHasAttemptedCompletion] = useState(false);
  const missingText = describeMissingRequirements(t, stop);

  function openTask(routeName: TaskRouteName): void {
    navigation.navigate(routeName, { orderId: order.id, stopId: stop.id });
  }

  function openFirstMissingTask(): void {
    const missing = findMissingStopRequirements(stop);
    if (missing?.isCheckInMissing) openTask('CheckIn');
    else if (missing?.missingPhotoCount) openTask('StopCamera');
    else openTask('Signature');
  }

  function describeOutcome(): string {
    const updatedOrder = selectOrder(store.getState(), order.id) ?? order;
    if (updatedOrder.status === 'completed') return t('stops.completion.orderCompleted');
    if (findCurrentStop(updatedOrder)) return t('stops.completion.stopCompleted');
    return t('stops.completion.legCompleted', { legNumber: leg.seq });
  }

  const completion = useAsyncTask(async () => {
    if (missingText) {
      // The previous step's toast would cover the list of missing requirements.
      hideToast();
      setHasAttemptedCompletion(true);
      AccessibilityInfo.announceForAccessibility(missingText);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('stops.completion.confirmTitle'),
      message: t('stops.completion.confirmMessage', { stopName: stop.name }),
      confirmLabel: t('stops.completion.confirm'),
      cancelLabel: t('stops.completion.notYet'),
    });
    if (!isConfirmed) return;
    if (!(await saveActions(order.id, [{ kind: 'completeStop', stopId: stop.id }]))) return;
    showToast(describeOutcome());
    navigation.dispatch(StackActions.popTo('OrderDetail', { orderId: order.id }));
  });

  return {
    isCurrent: findCurrentStop(order)?.id === stop.id,
    missingText: hasAttemptedCompletion ? missingText : '',
    completion,
    openTask,
    openFirstMissingTask,
  };
}
