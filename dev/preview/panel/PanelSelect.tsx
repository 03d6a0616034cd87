import type { ReactElement } from 'react';

interface PanelSelectProps<Value> {
  label: string;
  values: readonly Value[];
  initialValue: Value;
  formatValue?(value: Value): string;
  onChange(value: Value): void;
}

export function PanelSelect<Value>({
  label,
  values,
  initialValue,
  formatValue = String,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={values.indexOf(initialValue)}
        onChange={(event) => onChange(values[event.target.selectedIndex])}
      >
        {values.map((value, index) => (
          <option key={index} value={index}>
            {formatValue(value)}
          </option>
        ))}
      </select>
    </label>
  );
}

interface PropertySelectProps<StandIn, Key extends keyof StandIn> extends Omit<
  PanelSelectProps<StandIn[Key]>,
  'initialValue' | 'onChange'
> {
  standIn: StandIn;
  property: Key;
}

/** Sets one property of a stand-in. */
export function PropertySelect<StandIn extends object, Key extends keyof StandIn>({
  standIn,
  property,
  ...selectProps
}: PropertySelectProps<StandIn, Key>): ReactElement {
  return (
    <PanelSelect
      initialValue={standIn[property]}
      onChange={(value) => Object.assign(standIn, { [property]: value })}
      {...selectProps}
    />
  );
}
