import {
  createRequiredTextSchema,
  findMissingStopRequirements,
  MAX_NOTE_LENGTH,
  measureCheckIn,
  type CheckIn,
  type CheckInMeasurement,
} from '@kilopost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Position } from '../../../../core/services/location';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import {
  useLocationAccess,
  type LocationPermission,
} from '../../../../shared/location/use-location-access';
import { useDriverSync, useSaveActions } from '../../../outbox';
import type { OrderStop } from '../../use-order-stop';
import { usePositionReading } from './use-position-reading';

const noteFormSchema = z.object({ note: createRequiredTextSchema(MAX_NOTE_LENGTH) });

export type MeasuredPosition = Position & CheckInMeasurement;

export interface CheckInViewModel {
  permission: LocationPermission;
  isReading: boolean;
  /** Null while reading, and after an attempt without a fix. */
  position: MeasuredPosition | null;
  /** Null until the check-in is on disk. */
  savedCheckIn: CheckIn | null;
  isSaving: boolean;
  saveError: unknown;
  needsPhotos: boolean;
  control: Control<z.infer<typeof noteFormSchema>>;
  readAgain: () => void;
  submitCheckIn: () => void;
  openCamera: () => void;
  closeScreen: () => void;
}

export function useCheckInViewModel({ order, stop }: OrderStop): CheckInViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordPosition } = useDriverSync();
  const { saveActions } = useSaveActions();
  const [id] = useState(() => createUuid());
  const form = useValidatedForm(
    noteFormSchema,
    { note: '' },
    { note: t('stops.checkIn.noteRequired') },
  );
  useDiscardGuard(form.formState.isDirty && !stop.checkIn);

  const permission = useLocationAccess();
  const requestAccess = useEffectEvent(permission.requestAccess);
  useEffect(() => {
    void requestAccess();
  }, []);

  const saveTask = useAsyncTask(
    ({ lat, lng, accuracyM, isMocked }: Position, note: string | null) =>
      saveActions(order.id, [
        { kind: 'createCheckIn', id, stopId: stop.id, lat, lng, accuracyM, isMocked, note },
      ]),
  );

  function handlePositionRead(newPosition: Position): void {
    recordPosition(newPosition);
    if (measureCheckIn(stop, newPosition).inRange) void saveTask.runTask(newPosition, null);
  }

  const reading = usePositionReading(permission.access === 'granted', handlePositionRead);
  const position = reading.position && {
    ...reading.position,
    ...measureCheckIn(stop, reading.position),
  };

  async function submitCheckIn(): Promise<void> {
    if (!position) return;
    if (position.inRange) await saveTask.runTask(position, null);
    else await form.handleSubmit(({ note }) => saveTask.runTask(position, note))();
  }

  return {
    permission,
    isReading: reading.isReading,
    position,
    savedCheckIn: stop.checkIn,
    isSaving: saveTask.isRunning,
    saveError: saveTask.error,
    needsPhotos: Boolean(findMissingStopRequirements(stop)?.missingPhotoCount),
    control: form.control,
    readAgain: reading.readAgain,
    submitCheckIn,
    openCamera: () =>
      navigation.dispatch(
        StackActions.replace('StopCamera', { orderId: order.id, stopId: stop.id }),
      ),
    closeScreen: navigation.goBack,
  };
}
