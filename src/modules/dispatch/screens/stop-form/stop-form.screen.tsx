import { MAX_RADIUS_M, MAX_REQUIRED_PHOTO_COUNT, MIN_RADIUS_M } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Button } from '../../../../shared/components/button.component';
import { TextField } from '../../../../shared/components/form/text-field.component';
import { Header } from '../../../../shared/components/header.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { Screen } from '../../../../shared/components/screen.component';
import { formatCoordinates } from '../../../../shared/formatters';
import { StopTypeChoice } from '../../components/stop-type-choice.component';
import type { EditorScreenProps } from '../../editor-route-params';
import { SignatureSwitch } from './signature-switch.component';
import type { StopFormValues } from './stop-form.schema';
import { styles } from './stop-form.style';
import { useStopFormViewModel } from './stop-form.view-model';

export function StopFormScreen(props: EditorScreenProps<'StopForm'>): ReactElement {
  const { t } = useTranslation();
  const { form, coordinates, swappedCoordinates, ...viewModel } = useStopFormViewModel(props);
  const { control } = form;

  function getNextKeyProps(nextField: keyof StopFormValues): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }

  function getCoordinatesHint(): string {
    if (swappedCoordinates) return t('dispatch.stop.coordinateErrors.reversed');
    if (!coordinates) return t('dispatch.stop.coordinatesHint');
    return t('dispatch.stop.coordinatesRead', { coordinates: formatCoordinates(coordinates) });
  }

  return (
    <Screen
      header={
        <Header
          title={t(`dispatch.stop.${viewModel.isNewStop ? 'newTitle' : 'editTitle'}`)}
          subtitle={t('common.legTitle', { legNumber: props.route.params.legIndex + 1 })}
        />
      }
      footer={<Button label={t('dispatch.stop.save')} onPress={viewModel.submitForm} />}
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => <StopTypeChoice value={field.value} onChange={field.onChange} />}
      />
      <TextField
        control={control}
        name="name"
        label={t('dispatch.stop.name')}
        placeholder={t('dispatch.stop.namePlaceholder')}
        autoCapitalize="words"
        {...getNextKeyProps('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('dispatch.stop.address')}
        autoCapitalize="words"
        {...getNextKeyProps('coordinates')}
      />
      <TextField
        control={control}
        name="coordinates"
        label={t('dispatch.stop.coordinates')}
        hint={getCoordinatesHint()}
        icon="location-outline"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        {...getNextKeyProps('contactRole')}
      />
      {swappedCoordinates && (
        <Button
          label={t('dispatch.stop.useCoordinates', {
            coordinates: formatCoordinates(swappedCoordinates),
          })}
          icon="swap-horizontal"
          variant="outline"
          isCompact
          onPress={() => viewModel.pickCoordinates(swappedCoordinates)}
        />
      )}
      <Button
        label={t('dispatch.stop.pickOnMap')}
        icon="map-outline"
        variant="soft"
        isCompact
        onPress={viewModel.openMap}
      />
      <TextField
        control={control}
        name="contactRole"
        label={t('dispatch.stop.contactRole')}
        placeholder={t('dispatch.stop.contactRolePlaceholder')}
        returnKeyType="done"
      />
      <Row gap="md" style={styles.numberFields}>
        <Column isFlexible>
          <TextField
            control={control}
            name="radiusM"
            label={t('dispatch.stop.radius')}
            hint={t('dispatch.stop.range', { min: MIN_RADIUS_M, max: MAX_RADIUS_M })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
        <Column isFlexible>
          <TextField
            control={control}
            name="minPhotos"
            label={t('dispatch.stop.minPhotos')}
            hint={t('dispatch.stop.range', { min: 0, max: MAX_REQUIRED_PHOTO_COUNT })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      </Row>
      {viewModel.isDelivery && (
        <Controller
          control={control}
          name="signatureRequired"
          render={({ field }) => <SignatureSwitch isOn={field.value} onChange={field.onChange} />}
        />
      )}
    </Screen>
  );
}
