import { addDays, toVietnamDate, type OrderStatus } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../../shared/components/chip.component';
import {
  OptionSheet,
  type SheetOption,
} from '../../../../shared/components/sheets/option-sheet.component';
import { useFormatters } from '../../../../shared/formatters';
import { DriverFilterChip } from '../../../../shared/query/driver-filter-chip.component';
import { DateDialog } from '../../components/date-dialog.component';
import type { BoardFilters } from '../../dispatch.repository';

/** The statuses that a dispatcher watches most come first. */
const STATUS_FILTERS: (OrderStatus | null)[] = [
  null,
  'in_progress',
  'assigned',
  'rejected',
  'draft',
  'accepted',
  'completed',
  'cancelled',
];

interface DateFilterChipProps {
  date: string | null;
  onChange: (date: string | null) => void;
}

function DateFilterChip({ date, onChange }: DateFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const today = toVietnamDate(new Date());
  const presetDates = [null, today, addDays(today, 1), addDays(today, -1)];

  function formatDateFilter(filterDate: string | null): string {
    return filterDate ? formatDay(filterDate) : t('dispatch.board.anyDate');
  }

  const options: SheetOption[] = [
    ...presetDates.map(presetDate => ({
      label: formatDateFilter(presetDate),
      isSelected: presetDate === date,
      onSelect: () => onChange(presetDate),
    })),
    {
      label: t('dispatch.board.otherDate'),
      isSelected: !presetDates.includes(date),
      onSelect: () => setIsDialogOpen(true),
    },
  ];

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={formatDateFilter(date)}
        isDropdown
        isSelected={date !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('dispatch.editor.plannedDate')}
          options={options}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isDialogOpen && (
        <DateDialog
          initialDate={date ?? today}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface BoardFilterChipsProps {
  filters: BoardFilters;
  onChange: (changes: Partial<BoardFilters>) => void;
}

export function BoardFilterChips({ filters, onChange }: BoardFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ChipRow>
        {STATUS_FILTERS.map(status => (
          <Chip
            key={status ?? 'all'}
            label={status ? t(`common.orderStatus.${status}`) : t('dispatch.board.allStatuses')}
            isSelected={status === filters.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <DriverFilterChip
          driverId={filters.driverId}
          onChange={driverId => onChange({ driverId })}
        />
        <DateFilterChip
          date={filters.plannedDate}
          onChange={plannedDate => onChange({ plannedDate })}
        />
      </ChipRow>
    </View>
  );
}
