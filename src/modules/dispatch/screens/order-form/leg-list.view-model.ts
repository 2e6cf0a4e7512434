import {
  listOrderLimitIssues,
  MAX_LEGS_PER_ORDER,
  MAX_STOPS_PER_ORDER,
  type OrderContent,
  type OrderLimitIssue,
  type StopInput,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import type { SheetOption } from '../../../../shared/components/sheets/option-sheet.component';
import { showToast } from '../../../../shared/components/toast.component';
import type { EditorStackParams } from '../../editor-route-params';
import { createEmptyLeg, moveItem, moveStop, removeStop, type LegInput } from '../../order-content';

const MOVES = [
  { offset: -1, labelKey: 'dispatch.editor.moveUp', icon: 'arrow-up' },
  { offset: 1, labelKey: 'dispatch.editor.moveDown', icon: 'arrow-down' },
] as const;

const ORDER_LIMITS = { maxLegCount: MAX_LEGS_PER_ORDER, maxStopCount: MAX_STOPS_PER_ORDER };

export interface LegListViewModel {
  legs: LegInput[];
  addLeg: () => void;
  addStop: (leg: LegInput) => void;
  editStop: (leg: LegInput, stop: StopInput) => void;
  listLegOptions: (leg: LegInput) => SheetOption[];
  listStopOptions: (leg: LegInput, stop: StopInput) => SheetOption[];
}

export function useLegListViewModel(): LegListViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<EditorStackParams>>();
  const requestConfirmation = useConfirmation();
  const { control, setValue } = useFormContext<OrderContent>();
  const legs = useWatch({ control, name: 'legs' });

  function setLegs(nextLegs: LegInput[]): void {
    setValue('legs', nextLegs, { shouldDirty: true });
  }

  function showLimitIssue({ reason }: OrderLimitIssue): void {
    showToast(t(`dispatch.editor.issues.${reason}`, ORDER_LIMITS), 'error');
  }

  function addLeg(): void {
    const nextLegs = [...legs, createEmptyLeg()];
    const [issue] = listOrderLimitIssues(nextLegs);
    if (issue) showLimitIssue(issue);
    else setLegs(nextLegs);
  }

  function addStop(leg: LegInput): void {
    const stop = {
      id: createUuid(),
      type: leg.stops.length === 0 ? 'pickup' : 'delivery',
    } as const;
    const [issue] = listOrderLimitIssues(
      legs.map(({ id, stops }) => ({ stops: id === leg.id ? [...stops, stop] : stops })),
    );
    if (issue) showLimitIssue(issue);
    else navigation.navigate('SiteSearch', { legIndex: legs.indexOf(leg), stop });
  }

  function editStop(leg: LegInput, stop: StopInput): void {
    navigation.navigate('StopForm', { legIndex: legs.indexOf(leg), stop });
  }

  async function removeLeg(leg: LegInput): Promise<void> {
    const isConfirmed =
      leg.stops.length === 0 ||
      (await requestConfirmation({
        title: t('dispatch.editor.removeLegTitle', { legNumber: legs.indexOf(leg) + 1 }),
        message: t('dispatch.editor.removeLegMessage', { count: leg.stops.length }),
        confirmLabel: t('dispatch.editor.removeLeg'),
        isDestructive: true,
      }));
    if (isConfirmed) setLegs(legs.filter(({ id }) => id !== leg.id));
  }

  function listLegOptions(leg: LegInput): SheetOption[] {
    const legIndex = legs.indexOf(leg);
    const possibleMoves = MOVES.filter(({ offset }) => legs[legIndex + offset]);
    return [
      ...possibleMoves.map(({ offset, labelKey, icon }) => ({
        label: t(labelKey),
        icon,
        onSelect: () => setLegs(moveItem(legs, legIndex, offset)),
      })),
      {
        label: t('dispatch.editor.removeLeg'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => removeLeg(leg),
      },
    ];
  }

  function listStopOptions(leg: LegInput, stop: StopInput): SheetOption[] {
    const legIndex = legs.indexOf(leg);
    const possibleMoves = MOVES.filter(
      ({ offset }) => leg.stops[leg.stops.indexOf(stop) + offset] ?? legs[legIndex + offset],
    );
    return [
      {
        label: t('dispatch.stop.editTitle'),
        icon: 'create-outline',
        onSelect: () => editStop(leg, stop),
      },
      {
        label: t('dispatch.editor.changeSite'),
        icon: 'search',
        onSelect: () => navigation.navigate('SiteSearch', { legIndex, stop }),
      },
      ...possibleMoves.map(({ offset, labelKey, icon }) => ({
        label: t(labelKey),
        icon,
        onSelect: () => setLegs(moveStop(legs, legIndex, stop, offset)),
      })),
      {
        label: t('dispatch.editor.removeStop'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => setLegs(removeStop(legs, legIndex, stop)),
      },
    ];
  }

  return { legs, addLeg, addStop, editStop, listLegOptions, listStopOptions };
}
