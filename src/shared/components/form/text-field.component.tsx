import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field } from './field.component';
import { TextBox, type TextBoxProps } from './text-box.component';

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextBoxProps,
  'accessibilityLabel'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
  label: string;
  hint?: string;
}

/** A labelled text input bound to react-hook-form. It never rewrites or truncates what is typed. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...textBoxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <TextBox
        inputRef={ref}
        accessibilityLabel={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={invalid}
        {...textBoxProps}
      />
    </Field>
  );
}
