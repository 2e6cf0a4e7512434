import {
  createTextSchema,
  MAX_CAPTION_LENGTH,
  STOP_PHOTO_CATEGORIES,
  type Photo,
} from '@kilopost/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CapturedPhoto } from '../../../../shared/camera/camera-capture.view-model';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { useSaveActions } from '../../../outbox';
import type { OrderStop } from '../../use-order-stop';

const photoFormSchema = z.object({
  category: z.enum(STOP_PHOTO_CATEGORIES),
  caption: createTextSchema(MAX_CAPTION_LENGTH),
});

export type PhotoFormValues = z.infer<typeof photoFormSchema>;

interface StopCameraViewModel {
  control: Control<PhotoFormValues>;
  savePhoto: (photo: CapturedPhoto) => Promise<boolean>;
  deletion: AsyncTask<[Photo]>;
}

export function useStopCameraViewModel({ order, stop }: OrderStop): StopCameraViewModel {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { saveActions } = useSaveActions();
  const form = useValidatedForm(photoFormSchema, { category: 'cargo', caption: '' });

  async function savePhoto(photo: CapturedPhoto): Promise<boolean> {
    if (!(await form.trigger())) return false;
    const { category, caption } = form.getValues();
    const isSaved = await saveActions(order.id, [
      { kind: 'addPhoto', ...photo, stopId: stop.id, expenseId: null, category, caption },
    ]);
    // Photos tend to come in a series of one category, such as several views of the same damage.
    if (isSaved) form.reset({ category, caption: '' });
    return isSaved;
  }

  const deletion = useAsyncTask(async (photo: Photo) => {
    const isConfirmed = await requestConfirmation({
      title: t('stops.photos.deleteTitle'),
      message: t('stops.photos.deleteMessage'),
      confirmLabel: t('stops.photos.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveActions(order.id, [{ kind: 'deletePhoto', photoId: photo.id }]);
  });

  return { control: form.control, savePhoto, deletion };
}
