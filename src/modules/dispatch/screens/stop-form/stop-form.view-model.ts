import { DEFAULT_RADIUS_M, type Coordinates, type StopInput } from '@kilopost/domain';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../../../shared/formatters';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import { parseCoordinates } from '../../../map';
import type { EditorScreenProps } from '../../editor-route-params';
import { useSaveStop } from '../../use-save-stop';
import {
  createStopFormSchema,
  radiusTextSchema,
  toStopFormValues,
  type StopFormValues,
} from './stop-form.schema';

interface StopFormViewModel {
  form: UseFormReturn<StopFormValues, unknown, StopInput>;
  isNewStop: boolean;
  isDelivery: boolean;
  /** What the coordinates field reads as, while it is valid. */
  coordinates: Coordinates | null;
  /** The corrected pair, while the field has the longitude first. */
  swappedCoordinates: Coordinates | null;
  pickCoordinates: (coordinates: Coordinates) => void;
  openMap: () => void;
  submitForm: () => void;
}

export function useStopFormViewModel({
  route,
  navigation,
}: EditorScreenProps<'StopForm'>): StopFormViewModel {
  const { legIndex, stop, pickedCoordinates } = route.params;
  const { t } = useTranslation();
  const saveStop = useSaveStop(legIndex);
  const form = useValidatedForm(createStopFormSchema(t), toStopFormValues(stop), {
    name: t('dispatch.stop.nameRequired'),
    address: t('dispatch.stop.addressRequired'),
    radiusM: t('dispatch.stop.digitsRequired'),
    minPhotos: t('dispatch.stop.digitsRequired'),
  });
  const { control, setValue } = form;
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const [type, coordinatesText] = useWatch({ control, name: ['type', 'coordinates'] });
  const parsed = parseCoordinates(coordinatesText);
  const coordinates = parsed.status === 'valid' ? parsed.coordinates : null;

  useEffect(() => {
    if (!pickedCoordinates) return;
    setValue('coordinates', formatCoordinates(pickedCoordinates), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, [pickedCoordinates, setValue]);

  function openMap(): void {
    const radiusM = radiusTextSchema.safeParse(form.getValues('radiusM')).data ?? DEFAULT_RADIUS_M;
    navigation.navigate('StopPosition', { coordinates, radiusM });
  }

  return {
    form,
    isNewStop: stop.address === undefined,
    isDelivery: type === 'delivery',
    coordinates,
    swappedCoordinates: parsed.status === 'reversed' ? parsed.coordinates : null,
    pickCoordinates: value => navigation.setParams({ pickedCoordinates: value }),
    openMap,
    submitForm: form.handleSubmit(validStop => {
      disableDiscardGuard();
      saveStop(validStop);
    }),
  };
}
