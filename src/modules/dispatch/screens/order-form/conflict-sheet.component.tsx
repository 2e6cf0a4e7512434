import type { Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { ListCard } from '../../../../shared/components/card.component';
import { DetailRow } from '../../../../shared/components/list-row.component';
import { Sheet } from '../../../../shared/components/sheets/sheet.component';
import { useFormatters } from '../../../../shared/formatters';

export interface ConflictSheetProps {
  /** What the server holds; null when the draft was deleted. */
  storedOrder: Order | null;
  /** Replaces the form's values with the stored draft. */
  onLoad: (storedOrder: Order) => void;
  /** Repeats the save, in spite of the conflict. */
  onOverwrite: () => void;
  onOpen: (storedOrder: Order) => void;
  onClose: () => void;
}

function DraftSummary({ draft }: { draft: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <ListCard>
      <DetailRow label={t('dispatch.editor.customer')} value={draft.customerName} />
      {draft.cargoNote !== '' && (
        <DetailRow label={t('dispatch.editor.cargoNote')} value={draft.cargoNote} />
      )}
      <DetailRow label={t('dispatch.editor.plannedDate')} value={formatDay(draft.plannedDate)} />
      <DetailRow
        label={t('dispatch.editor.driver')}
        value={draft.driver?.fullName ?? t('dispatch.noDriver')}
      />
      {draft.legs.map(leg => (
        <DetailRow
          key={leg.id}
          label={t('common.legTitle', { legNumber: leg.seq })}
          value={leg.stops.map(stop => stop.name).join('\n') || t('common.stopCount', { count: 0 })}
        />
      ))}
    </ListCard>
  );
}

/** Says why a save did not happen: the draft was deleted, left the draft status, or was changed. */
export function ConflictSheet({
  storedOrder,
  onLoad,
  onOverwrite,
  onOpen,
  onClose,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const keepEditingButton = (
    <Button label={t('common.keepEditing')} variant="neutral" onPress={onClose} />
  );

  if (!storedOrder) {
    return (
      <Sheet title={t('dispatch.conflict.deletedTitle')} onClose={onClose}>
        <AppText variant="input" color="secondary">
          {t('dispatch.conflict.deletedMessage')}
        </AppText>
        <Button label={t('dispatch.conflict.saveAsNew')} onPress={onOverwrite} />
        {keepEditingButton}
      </Sheet>
    );
  }

  const { code, status } = storedOrder;
  if (status !== 'draft') {
    return (
      <Sheet title={t('dispatch.conflict.lockedTitle', { code })} onClose={onClose}>
        <AppText variant="input" color="secondary">
          {t('dispatch.conflict.lockedMessage', { status: t(`common.orderStatus.${status}`) })}
        </AppText>
        <Button label={t('dispatch.conflict.openOrder')} onPress={() => onOpen(storedOrder)} />
        {keepEditingButton}
      </Sheet>
    );
  }

  return (
    <Sheet title={t('dispatch.conflict.changedTitle')} onClose={onClose}>
      <AppText variant="input" color="secondary">
        {t('dispatch.conflict.changedMessage')}
      </AppText>
      <DraftSummary draft={storedOrder} />
      <Button label={t('dispatch.conflict.loadLatest')} onPress={() => onLoad(storedOrder)} />
      <Button
        label={t('dispatch.conflict.overwrite')}
        variant="dangerOutline"
        onPress={onOverwrite}
      />
    </Sheet>
  );
}
