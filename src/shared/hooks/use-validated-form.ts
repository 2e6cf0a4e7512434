import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** Returns the message for a length or range issue, or undefined for a missing value. */
function translateLimitIssue(t: TFunction, issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return undefined;
  if (issue.input === '') return undefined;

  const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
  if (issue.origin !== 'string') return t(`common.numberLimit.${issue.code}`, { limit });
  return t(`common.lengthLimit.${issue.exact ? 'exact' : issue.code}`, { limit });
}

/**
 * A react-hook-form form validated by a zod schema, with messages in the user's language.
 * `requiredMessages` says, per field, what to enter when it is empty.
 */
export function useValidatedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  requiredMessages: Record<string, string> = {},
): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();

  function translateIssue(issue: z.core.$ZodRawIssue): string {
    return (
      translateLimitIssue(t, issue) ??
      requiredMessages[String(issue.path?.[0])] ??
      t('common.required')
    );
  }

  return useForm({ defaultValues, resolver: zodResolver(schema, { error: translateIssue }) });
}
