import { stopInputSchema, type StopInput } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/button.component';
import { ListCard } from '../../../../shared/components/card.component';
import { SearchBox } from '../../../../shared/components/form/search-box.component';
import { Header } from '../../../../shared/components/header.component';
import { IconCircle } from '../../../../shared/components/icon.component';
import { ListRow } from '../../../../shared/components/list-row.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { SectionLabel } from '../../../../shared/components/section-label.component';
import { QueryFallback } from '../../../../shared/query/query-states.component';
import { StopTypeChoice } from '../../components/stop-type-choice.component';
import { useSiteSearchQuery } from '../../dispatch.repository';
import type { EditorScreenProps } from '../../editor-route-params';
import { useSaveStop } from '../../use-save-stop';

interface SiteListProps {
  searchText: string;
  onSelect: (earlierStop: StopInput) => void;
}

function SiteList({ searchText, onSelect }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const query = useSiteSearchQuery(searchText);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="location-outline"
        title={t('dispatch.sites.emptyTitle')}
        message={t('dispatch.sites.emptyMessage')}
      />
    );
  }

  return (
    <>
      {searchText === '' && <SectionLabel label={t('dispatch.sites.recent')} />}
      <ListCard>
        {query.data.map(earlierStop => (
          <ListRow
            key={earlierStop.id}
            leading={<IconCircle name="location-outline" size={36} />}
            title={earlierStop.name}
            subtitle={earlierStop.address}
            hasChevron={false}
            onPress={() => onSelect(earlierStop)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SiteSearchScreen({
  route,
  navigation,
}: EditorScreenProps<'SiteSearch'>): ReactElement {
  const {
    legIndex,
    stop: { id, type: initialType },
  } = route.params;
  const { t } = useTranslation();
  const saveStop = useSaveStop(legIndex);
  const [type, setType] = useState(initialType);
  const [searchText, setSearchText] = useState('');

  function copyEarlierStop(earlierStop: StopInput): void {
    // An earlier pickup says nothing about signatures, so a delivery there gets the default.
    const signatureRequired = earlierStop.type === type ? earlierStop.signatureRequired : null;
    saveStop(stopInputSchema.parse({ ...earlierStop, id, type, signatureRequired }));
  }

  function openStopForm(): void {
    navigation.navigate('StopForm', { legIndex, stop: { id, type, name: searchText } });
  }

  const newAddressButton = (
    <Button
      label={t('dispatch.sites.newAddress')}
      icon="add"
      variant="soft"
      isCompact
      onPress={openStopForm}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('dispatch.sites.title')}
          subtitle={t('common.legTitle', { legNumber: legIndex + 1 })}
        />
      }
    >
      <StopTypeChoice value={type} onChange={setType} />
      <SearchBox
        label={t('dispatch.sites.searchLabel')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {/* During a search the results take the little space above the keyboard. */}
      {searchText === '' && newAddressButton}
      <SiteList searchText={searchText} onSelect={copyEarlierStop} />
      {searchText !== '' && newAddressButton}
    </Screen>
  );
}
