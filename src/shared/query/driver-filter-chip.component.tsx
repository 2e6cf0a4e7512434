import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/chip.component';
import { DriverSheet } from './driver-sheet.component';
import { useDriversQuery } from './use-drivers-query';

interface DriverFilterChipProps {
  /** Null means all drivers. */
  driverId: string | null;
  onChange: (driverId: string | null) => void;
}

export function DriverFilterChip({ driverId, onChange }: DriverFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const driver = useDriversQuery().data?.find(({ id }) => id === driverId);

  return (
    <>
      <Chip
        icon="person-outline"
        label={driver?.fullName ?? t('query.allDrivers')}
        isDropdown
        isSelected={driverId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DriverSheet
          purpose="filter"
          selectedDriverId={driverId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
