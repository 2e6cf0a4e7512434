import type { StopInput } from '@kilopost/domain';
import type { TFunction } from 'i18next';

/** Returns, for example, "Delivery · 200 m · 2 photos · signature". */
export function describeStopRequirements(t: TFunction, stop: StopInput): string {
  return [
    t(`common.stopType.${stop.type}`),
    t('formats.metres', { value: stop.radiusM }),
    stop.minPhotos > 0 && t('dispatch.photoCount', { count: stop.minPhotos }),
    stop.signatureRequired && t('dispatch.signature'),
  ]
    .filter(Boolean)
    .join(' · ');
}
