import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../app-text.component';
import { Icon, type IconName } from '../icon.component';
import { Column } from '../layout.component';
import { Touchable } from '../touchable.component';
import { Field, inputBoxStyles, type FieldProps } from './field.component';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  /** `valueText` is a prompt, not a chosen value. */
  isPlaceholder?: boolean;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker or a sheet. */
export function SelectField({
  valueText,
  isPlaceholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={openPicker}
        style={[inputBoxStyles.box, Boolean(fieldProps.errorMessage) && inputBoxStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Column isFlexible>
          <AppText variant="input" color={isPlaceholder ? 'muted' : 'text'} numberOfLines={2}>
            {valueText}
          </AppText>
        </Column>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Field>
  );
}
