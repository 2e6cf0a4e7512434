import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAsyncTask } from '../../hooks/use-async-task';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { Button } from '../button.component';
import { TextField } from '../form/text-field.component';
import { Row } from '../layout.component';
import { ErrorNotice } from '../states.component';
import { Sheet, type SheetProps } from './sheet.component';

const reasonFormSchema = z.object({ reason: createRequiredTextSchema(MAX_NOTE_LENGTH) });

interface ReasonSheetProps extends SheetProps {
  isOpen: boolean;
  hint: string;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks for a required reason. Keep it mounted, so that a stray swipe does not lose the text. */
export function ReasonSheet({
  isOpen,
  title,
  hint,
  submitLabel,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const form = useValidatedForm(
    reasonFormSchema,
    { reason: '' },
    { reason: t('common.reasonRequired') },
  );
  const submission = useAsyncTask(
    form.handleSubmit(async ({ reason }) => {
      await onSubmit(reason);
      onClose();
    }),
  );

  if (!isOpen) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={hint}
        multiline
      />
      <ErrorNotice error={submission.error} />
      <Row gap="md">
        <Button label={t('common.cancel')} variant="neutral" isFlexible onPress={onClose} />
        <Button
          label={submitLabel}
          variant="danger"
          isFlexible
          isLoading={submission.isRunning}
          onPress={submission.runTask}
        />
      </Row>
    </Sheet>
  );
}
