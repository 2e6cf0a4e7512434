import { useMemo, useRef, useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../../core/api-error';
import type { DriverActionDraft, ExpenseCorrection } from '../../sync/enqueue-actions';
import { useDriverSync } from './driver-sync.context';

/** A record's id is created when its form opens, so these mean that the form was saved already. */
const ALREADY_SAVED_CODES: readonly AppErrorCode[] = ['id_conflict', 'check_in_exists'];

/**
 * Both functions resolve true once the work is on disk, and false for a second tap, which adds
 * nothing. They reject with an ApiError on a rule violation or a failed write.
 */
interface SaveActions {
  saveActions: (orderId: string, drafts: DriverActionDraft[]) => Promise<boolean>;
  correctExpense: (correction: ExpenseCorrection) => Promise<boolean>;
}

export function useSaveActions(): SaveActions & { isSaving: boolean } {
  const sync = useDriverSync();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  const saveFunctions = useMemo((): SaveActions => {
    async function saveOnce(save: () => Promise<void>): Promise<boolean> {
      if (isSavingRef.current) return false;
      isSavingRef.current = true;
      setIsSaving(true);
      try {
        await save();
        return true;
      } catch (error) {
        if (ALREADY_SAVED_CODES.includes(getErrorCode(error))) return false;
        throw error;
      } finally {
        isSavingRef.current = false;
        setIsSaving(false);
      }
    }

    return {
      saveActions: (orderId, drafts) => saveOnce(() => sync.saveActions(orderId, drafts)),
      correctExpense: correction => saveOnce(() => sync.correctExpense(correction)),
    };
  }, [sync]);

  return { ...saveFunctions, isSaving };
}
