import type { Expense } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/app-text.component';
import { Row } from '../../../shared/components/layout.component';
import { MediaThumbnail } from '../../../shared/components/media/media-thumbnail.component';

/** Renders nothing when there is neither. */
export function ReceiptAndNote({
  receipt,
  note,
}: Pick<Expense, 'receipt' | 'note'>): ReactElement | null {
  const { t } = useTranslation();
  if (receipt === null && note === null) return null;
  return (
    <Row gap="md">
      {receipt && <MediaThumbnail media={receipt} />}
      <AppText color="secondary">{note ?? t('expenses.receipt.attached')}</AppText>
    </Row>
  );
}
