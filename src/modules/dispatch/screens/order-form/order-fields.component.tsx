import type { AssignmentIssue, DriverSummary, OrderContent } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SelectField } from '../../../../shared/components/form/select-field.component';
import { TextField } from '../../../../shared/components/form/text-field.component';
import { Row } from '../../../../shared/components/layout.component';
import { useFormatters } from '../../../../shared/formatters';
import { DriverSheet } from '../../../../shared/query/driver-sheet.component';
import { DateDialog } from '../../components/date-dialog.component';
import { describeAssignmentIssue } from './describe-assignment-issue';
import { styles } from './order-form.style';

const MIN_DATE_FIELD_WIDTH = 145;
const MIN_DRIVER_FIELD_WIDTH = 195;

interface OrderFieldsProps {
  driver: DriverSummary | undefined;
  assignmentIssues: AssignmentIssue[];
}

function PlannedDateField(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState,
  } = useController<OrderContent, 'plannedDate'>({ name: 'plannedDate' });

  return (
    <>
      <SelectField
        label={t('dispatch.editor.plannedDate')}
        icon="calendar-outline"
        valueText={formatDate(value)}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DateDialog
          initialDate={value}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function DriverField({ driver, assignmentIssues }: OrderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange } = useController<OrderContent, 'driverId'>({ name: 'driverId' }).field;
  const issue = assignmentIssues.find(
    ({ reason }) => reason === 'driver_missing' || reason === 'driver_unavailable',
  );

  return (
    <>
      <SelectField
        label={t('dispatch.editor.driver')}
        valueText={driver?.fullName ?? t('dispatch.editor.chooseDriver')}
        isPlaceholder={!driver}
        hint={driver?.vehiclePlate ?? undefined}
        errorMessage={issue && describeAssignmentIssue(t, issue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DriverSheet
          purpose="assignment"
          selectedDriverId={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function OrderFields(props: OrderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<OrderContent>();
  // The date and the driver stack on a narrow phone, and with large text.
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <TextField
        control={control}
        name="customerName"
        label={t('dispatch.editor.customer')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('cargoNote')}
      />
      <TextField
        control={control}
        name="cargoNote"
        label={t('dispatch.editor.cargoNote')}
        placeholder={t('dispatch.editor.optional')}
        multiline
        style={styles.cargoNote}
      />
      <Row gap="md" isWrapping style={styles.fieldRow}>
        <View style={[styles.selectField, { flexBasis: MIN_DATE_FIELD_WIDTH * fontScale }]}>
          <PlannedDateField />
        </View>
        <View style={[styles.selectField, { flexBasis: MIN_DRIVER_FIELD_WIDTH * fontScale }]}>
          <DriverField {...props} />
        </View>
      </Row>
    </>
  );
}
