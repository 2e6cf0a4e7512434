import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../../shared/components/card.component';
import { SectionLabel } from '../../../../shared/components/section-label.component';
import {
  selectFailedCount,
  selectPendingCount,
  SyncSummaryCard,
  useAppSelector,
} from '../../../outbox';
import { ProfileLayout } from '../../components/profile-layout.component';
import { LanguageRow, LocationUseRow } from '../../components/settings-rows.component';

export function DriverProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const unsyncedCount = useAppSelector(
    state => selectPendingCount(state) + selectFailedCount(state),
  );
  const signOutMessage =
    unsyncedCount > 0
      ? t('profile.unsyncedWarning', { count: unsyncedCount })
      : t('profile.signOutMessage');

  return (
    <ProfileLayout signOutMessage={signOutMessage}>
      <SectionLabel label={t('profile.sync')} />
      <SyncSummaryCard />
      <SectionLabel label={t('profile.settings')} />
      <ListCard>
        <LanguageRow />
        <LocationUseRow />
      </ListCard>
    </ProfileLayout>
  );
}

/** A dispatcher works online and never shares a location, so there is no queue and no location statement. */
export function DispatcherProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLayout signOutMessage={t('profile.signOutMessage')}>
      <SectionLabel label={t('profile.settings')} />
      <ListCard>
        <LanguageRow />
      </ListCard>
    </ProfileLayout>
  );
}
