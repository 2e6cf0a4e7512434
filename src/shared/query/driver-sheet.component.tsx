import { foldSearchText, type User } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/app-text.component';
import { SearchBox } from '../components/form/search-box.component';
import { OptionRow } from '../components/sheets/option-sheet.component';
import { Sheet } from '../components/sheets/sheet.component';
import { QueryFallback } from './query-states.component';
import { useDriversQuery } from './use-drivers-query';

/** A sheet is not virtualized, so a large fleet is reached through the search. */
const MAX_VISIBLE_DRIVER_COUNT = 50;

interface DriverSheetProps {
  /** A filter also offers "All drivers" and the disabled drivers, whose records remain. */
  purpose: 'filter' | 'assignment';
  selectedDriverId: string | null;
  onSelect: (driverId: string | null) => void;
  onClose: () => void;
}

/** Ignores punctuation and spaces too, so that "51c12345" finds the plate "51C-123.45". */
function foldDriverText(text: string): string {
  return foldSearchText(text).replace(/[\s.-]/g, '');
}

function matchesSearch({ fullName, vehiclePlate }: User, searchText: string): boolean {
  return foldDriverText(`${fullName} ${vehiclePlate ?? ''}`).includes(foldDriverText(searchText));
}

function DriverOptions({
  purpose,
  selectedDriverId,
  onSelect,
}: Omit<DriverSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const driversQuery = useDriversQuery();
  const [searchText, setSearchText] = useState('');
  if (!driversQuery.data) return <QueryFallback query={driversQuery} />;

  const drivers = driversQuery.data.filter(
    driver => (purpose === 'filter' || driver.active) && matchesSearch(driver, searchText),
  );
  const hiddenDriverCount = drivers.length - MAX_VISIBLE_DRIVER_COUNT;
  return (
    <>
      <SearchBox label={t('query.searchDrivers')} value={searchText} onChangeText={setSearchText} />
      <View>
        {searchText === '' && (purpose === 'filter' || selectedDriverId !== null) && (
          <OptionRow
            icon={purpose === 'filter' ? 'people-outline' : 'time-outline'}
            label={t(purpose === 'filter' ? 'query.allDrivers' : 'query.decideLater')}
            isSelected={selectedDriverId === null}
            onSelect={() => onSelect(null)}
          />
        )}
        {drivers.slice(0, MAX_VISIBLE_DRIVER_COUNT).map(driver => (
          <OptionRow
            key={driver.id}
            icon="person-outline"
            label={driver.fullName}
            detail={driver.active ? driver.vehiclePlate : t('query.driverDisabled')}
            isSelected={driver.id === selectedDriverId}
            onSelect={() => onSelect(driver.id)}
          />
        ))}
      </View>
      {drivers.length === 0 && (
        <AppText color="secondary">
          {t(searchText === '' ? 'query.noDrivers' : 'query.noMatchingDriver')}
        </AppText>
      )}
      {hiddenDriverCount > 0 && (
        <AppText color="secondary">{t('query.moreDrivers', { count: hiddenDriverCount })}</AppText>
      )}
    </>
  );
}

/** A searchable choice of driver. Selecting one closes the sheet. */
export function DriverSheet({ onSelect, onClose, ...optionProps }: DriverSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectDriver(driverId: string | null): void {
    onClose();
    onSelect(driverId);
  }

  return (
    <Sheet title={t('query.driver')} onClose={onClose}>
      <DriverOptions {...optionProps} onSelect={selectDriver} />
    </Sheet>
  );
}
