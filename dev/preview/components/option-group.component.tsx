import type { ReactElement } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionGroupProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value>({
  title,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <fieldset className="control-group chip-row">
      <legend>{title}</legend>
      {options.map(option => (
        <label key={option.label} className="chip">
          <input
            type="radio"
            name={title}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </fieldset>
  );
}
