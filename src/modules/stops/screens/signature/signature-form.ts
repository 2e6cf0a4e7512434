import {
  MAX_QUANTITY,
  parseQuantity,
  signatureInputSchema,
  type QuantityParseResult,
  type Signature,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export interface SignatureFormValues {
  recipientName: string;
  quantity: string;
}

export type SignatureDetails = Pick<Signature, 'recipientName' | 'quantity'>;

type QuantityFailure = Extract<QuantityParseResult, { isValid: false }>;

function localizeDecimal(t: TFunction, decimalText: string): string {
  return decimalText.replace('.', t('stops.signature.decimalSeparator'));
}

function describeQuantityFailure(t: TFunction, failure: QuantityFailure): string {
  if (failure.reason !== 'ambiguous')
    return t(`stops.signature.quantityError.${failure.reason}`, { limit: MAX_QUANTITY });
  return t('stops.signature.quantityError.ambiguous', {
    integerSpelling: failure.integerSpelling,
    decimalSpelling: localizeDecimal(t, failure.decimalSpelling),
  });
}

/** Returns a spelling that parseQuantity reads back: 1.234 is ambiguous, but 1.2340 is not. */
function formatQuantityInput(t: TFunction, quantity: number | null): string {
  const text = String(quantity ?? '');
  const result = parseQuantity(text);
  return localizeDecimal(t, 'decimalSpelling' in result ? result.decimalSpelling : text);
}

export function createSignatureFormSchema(
  t: TFunction,
): z.ZodType<SignatureDetails, SignatureFormValues> {
  return z.object({
    recipientName: signatureInputSchema.shape.recipientName,
    quantity: z.string().transform((text, context) => {
      const result = parseQuantity(text);
      if (result.isValid) return result.quantity;
      context.addIssue(describeQuantityFailure(t, result));
      return z.NEVER;
    }),
  });
}

export function getInitialValues(t: TFunction, signature: Signature | null): SignatureFormValues {
  if (!signature) return { recipientName: '', quantity: '' };
  return {
    recipientName: signature.recipientName,
    quantity: formatQuantityInput(t, signature.quantity),
  };
}
