import type { OrderContent } from '@kilopost/domain';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/button.component';
import { Header } from '../../../../shared/components/header.component';
import { Screen } from '../../../../shared/components/screen.component';
import { showToast } from '../../../../shared/components/toast.component';
import { CoordinatePicker } from '../../../map';
import type { EditorScreenProps } from '../../editor-route-params';

export function StopPositionScreen({
  route,
  navigation,
}: EditorScreenProps<'StopPosition'>): ReactElement {
  const { t } = useTranslation();
  const legs = useWatch<OrderContent, 'legs'>({ name: 'legs' });
  const [coordinates, setCoordinates] = useState(route.params.coordinates);

  function confirmPosition(): void {
    if (!coordinates) return showToast(t('dispatch.stop.positionRequired'), 'error');
    navigation.dispatch(
      StackActions.popTo('StopForm', { pickedCoordinates: coordinates }, { merge: true }),
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('dispatch.stop.pickOnMap')} />}
      footer={<Button label={t('dispatch.stop.usePosition')} onPress={confirmPosition} />}
    >
      <CoordinatePicker
        value={coordinates}
        radiusM={route.params.radiusM}
        onChange={setCoordinates}
        nearbyCoordinates={legs.flatMap(leg => leg.stops).at(-1)}
      />
    </Screen>
  );
}
