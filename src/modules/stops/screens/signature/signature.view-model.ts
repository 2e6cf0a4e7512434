import { useNavigation } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { ApiError, toError } from '../../../../core/api-error';
import { useDeviceServices } from '../../../../core/device-services.context';
import { getMediaFilePath } from '../../../../core/media-files';
import type { SignaturePadHandle } from '../../../../core/services/views';
import { useUser } from '../../../../core/session.context';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { useSaveActions } from '../../../outbox';
import type { OrderStop } from '../../use-order-stop';
import {
  createSignatureFormSchema,
  getInitialValues,
  type SignatureDetails,
  type SignatureFormValues,
} from './signature-form';
import { isSignatureLargeEnough } from './signature-size';

interface SignatureViewModel {
  control: Control<SignatureFormValues, unknown, SignatureDetails>;
  /** The stop had a signature when this form opened. */
  isReplacement: boolean;
  isDrawingMissing: boolean;
  submission: AsyncTask;
  focusQuantity: () => void;
  handleDrawingChange: (hasStrokes: boolean) => void;
}

export function useSignatureViewModel(
  { order, stop }: OrderStop,
  padRef: RefObject<SignaturePadHandle | null>,
): SignatureViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStorage } = useDeviceServices();
  const user = useUser();
  const { saveActions } = useSaveActions();
  const [id] = useState(() => createUuid());
  const [isReplacement] = useState(stop.signature !== null);
  const [hasDrawing, setHasDrawing] = useState(false);
  const [isDrawingMissing, setIsDrawingMissing] = useState(false);
  const form = useValidatedForm(createSignatureFormSchema(t), getInitialValues(t, stop.signature), {
    recipientName: t('stops.signature.recipientNameRequired'),
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty || hasDrawing);

  function handleDrawingChange(hasStrokes: boolean): void {
    setHasDrawing(hasStrokes);
    if (!hasStrokes) return;
    setIsDrawingMissing(false);
    Keyboard.dismiss();
  }

  async function readDrawing(): Promise<string | null> {
    const base64Png = await padRef.current?.readSignature();
    return base64Png && isSignatureLargeEnough(base64Png) ? base64Png : null;
  }

  async function saveSignature(details: SignatureDetails, base64Png: string): Promise<void> {
    try {
      await fileStorage.writeBase64File(getMediaFilePath(user.id, id, 'png'), base64Png);
    } catch (error) {
      throw new ApiError({ code: 'storage_write_failed', message: toError(error).message });
    }
    const signedAt = new Date().toISOString();
    const isSaved = await saveActions(order.id, [
      { kind: 'saveSignature', id, stopId: stop.id, signedAt, ...details },
    ]);
    if (!isSaved) return;
    showToast(t('stops.signature.saved'));
    disableDiscardGuard();
    navigation.goBack();
  }

  const submission = useAsyncTask(async () => {
    // A tap while the screen closes must not rewrite a file that is already uploading.
    if (stop.signature?.id === id) return;
    const base64Png = await readDrawing();
    setIsDrawingMissing(base64Png === null);
    await form.handleSubmit(async details => {
      if (base64Png) await saveSignature(details, base64Png);
    })();
  });

  return {
    control: form.control,
    isReplacement,
    isDrawingMissing,
    submission,
    focusQuantity: () => form.setFocus('quantity'),
    handleDrawingChange,
  };
}
