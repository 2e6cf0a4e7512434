import {
  listAssignmentIssues,
  orderContentSchema,
  type AssignmentIssue,
  type DriverSummary,
  type Order,
  type OrderContent,
  type User,
} from '@kilopost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard';
import { useDriversQuery } from '../../../../shared/query/use-drivers-query';
import { useDispatchRepository } from '../../dispatch.repository';
import type { EditorSource } from '../../order-content';
import { createOrderSaver, type SaveIntent } from '../../order-saver';
import type { ConflictSheetProps } from './conflict-sheet.component';
import { describeAssignmentIssue } from './describe-assignment-issue';

type EditorCommand = SaveIntent | 'delete';

interface OrderFormViewModel {
  driver: DriverSummary | undefined;
  /** Empty unless the latest command was Assign. */
  assignmentIssues: AssignmentIssue[];
  submission: AsyncTask<[EditorCommand]>;
  runningCommand: EditorCommand | null;
  conflict: ConflictSheetProps | null;
}

/** Until the list of drivers has loaded, the source order's driver counts as active; the server checks. */
function useSelectedDriver(source: EditorSource | undefined): Omit<User, 'username'> | undefined {
  const driverId = useWatch<OrderContent, 'driverId'>({ name: 'driverId' });
  const drivers = useDriversQuery().data;
  if (drivers) return drivers.find(driver => driver.id === driverId);
  const sourceDriver = source?.order.driver;
  return sourceDriver?.id === driverId
    ? { ...sourceDriver, role: 'driver', active: true }
    : undefined;
}

export function useOrderFormViewModel(source: EditorSource | undefined): OrderFormViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const repository = useDispatchRepository();
  const form = useFormContext<OrderContent>();
  const disableDiscardGuard = useDiscardGuard(useFormState().isDirty);
  const draft = source?.mode === 'edit' ? source.order : null;
  const [saver] = useState(() => createOrderSaver(repository, draft));
  const [latestCommand, setLatestCommand] = useState<EditorCommand>('draft');
  const [conflict, setConflict] = useState<{ storedOrder: Order | null } | null>(null);
  const driver = useSelectedDriver(source);
  const legs = useWatch({ control: form.control, name: 'legs' });
  const assignmentIssues = listAssignmentIssues(legs, driver);

  function returnToBoard(message: string): void {
    showToast(message);
    disableDiscardGuard();
    // The dispatcher may have closed the editor during a slow request.
    if (navigation.isFocused())
      navigation.navigate('DispatcherTabs', { screen: 'DispatchBoard' }, { pop: true });
  }

  async function saveOrder(content: OrderContent, intent: SaveIntent): Promise<void> {
    Keyboard.dismiss();
    const [firstIssue] = assignmentIssues;
    if (intent === 'assign' && firstIssue) {
      // The message beside the field or leg may be scrolled out of view.
      const issue = describeAssignmentIssue(t, firstIssue);
      return showToast(t('dispatch.editor.notAssigned', { issue }), 'error');
    }

    const result = await saver.saveOrder(content, intent);
    if (!result.isSaved) return setConflict(result);
    returnToBoard(
      t(`dispatch.editor.${intent === 'assign' ? 'assigned' : 'draftSaved'}`, {
        code: result.order.code,
        driverName: driver?.fullName,
      }),
    );
  }

  async function deleteDraft({ id, code }: Order): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dispatch.editor.deleteTitle', { code }),
      message: t('dispatch.editor.deleteMessage'),
      confirmLabel: t('dispatch.editor.deleteDraft'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await repository.deleteDraft(id);
    returnToBoard(t('dispatch.editor.deleted', { code }));
  }

  const submission = useAsyncTask(async (command: EditorCommand) => {
    setLatestCommand(command);
    if (command !== 'delete') await form.handleSubmit(content => saveOrder(content, command))();
    else if (draft) await deleteDraft(draft);
  });

  function resolveConflict(storedOrder: Order | null): void {
    saver.allowOverwrite(storedOrder);
    setConflict(null);
  }

  return {
    driver,
    assignmentIssues: latestCommand === 'assign' ? assignmentIssues : [],
    submission,
    runningCommand: submission.isRunning ? latestCommand : null,
    conflict: conflict && {
      storedOrder: conflict.storedOrder,
      onLoad: storedOrder => {
        resolveConflict(storedOrder);
        form.reset(orderContentSchema.parse(storedOrder));
      },
      onOverwrite: () => {
        resolveConflict(conflict.storedOrder);
        void submission.runTask(latestCommand);
      },
      onOpen: ({ id: orderId }) => {
        setConflict(null);
        disableDiscardGuard();
        navigation.dispatch(StackActions.replace('OrderMonitor', { orderId }));
      },
      onClose: () => setConflict(null),
    },
  };
}
