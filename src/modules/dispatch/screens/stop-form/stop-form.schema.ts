import {
  DEFAULT_RADIUS_M,
  DEFAULT_REQUIRED_PHOTO_COUNT,
  stopInputSchema,
  type StopInput,
  type StopType,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatCoordinates } from '../../../../shared/formatters';
import { parseCoordinates } from '../../../map';
import type { EditorStackParams } from '../../editor-route-params';

export interface StopFormValues {
  id: string;
  type: StopType;
  name: string;
  address: string;
  contactRole?: string | null;
  coordinates: string;
  radiusM: string;
  minPhotos: string;
  signatureRequired: boolean;
}

const stopFieldsSchema = stopInputSchema.in;

const digitsSchema = z.string().trim().regex(/^\d+$/).transform(Number);

export const radiusTextSchema = digitsSchema.pipe(stopFieldsSchema.shape.radiusM.unwrap().unwrap());

export function createStopFormSchema(t: TFunction): z.ZodType<StopInput, StopFormValues> {
  const coordinatesTextSchema = z.string().transform((text, context) => {
    const result = parseCoordinates(text);
    if (result.status === 'valid') return result.coordinates;
    context.addIssue(t(`dispatch.stop.coordinateErrors.${result.status}`));
    return z.NEVER;
  });

  return stopFieldsSchema
    .omit({ lat: true, lng: true })
    .extend({
      coordinates: coordinatesTextSchema,
      radiusM: radiusTextSchema,
      minPhotos: digitsSchema.pipe(stopFieldsSchema.shape.minPhotos.unwrap().unwrap()),
      signatureRequired: z.boolean(),
    })
    .transform(({ coordinates, ...fields }) =>
      stopInputSchema.parse({ ...fields, ...coordinates }),
    );
}

export function toStopFormValues(stop: EditorStackParams['StopForm']['stop']): StopFormValues {
  const { id, type, name = '', address = '', contactRole, lat, lng } = stop;
  return {
    id,
    type,
    name,
    address,
    contactRole: contactRole ?? '',
    coordinates: lat === undefined || lng === undefined ? '' : formatCoordinates({ lat, lng }),
    radiusM: String(stop.radiusM ?? DEFAULT_RADIUS_M),
    minPhotos: String(stop.minPhotos ?? DEFAULT_REQUIRED_PHOTO_COUNT),
    // The switch starts on, also for a pickup that the dispatcher changes to a delivery.
    signatureRequired: type === 'pickup' || (stop.signatureRequired ?? true),
  };
}
