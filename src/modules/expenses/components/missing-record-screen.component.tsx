import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/components/header.component';
import { Screen } from '../../../shared/components/screen.component';
import { EmptyState } from '../../../shared/components/states.component';

/** Replaces a driver's screen whose order or expense a sync removed while it was open. */
export function MissingRecordScreen({ record }: { record: 'order' | 'expense' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('expenses.title')} />}>
      <EmptyState
        icon="receipt-outline"
        tone="neutral"
        title={t(`expenses.missingTitle.${record}`)}
        message={t(`expenses.missingMessage.${record}`)}
      />
    </Screen>
  );
}
