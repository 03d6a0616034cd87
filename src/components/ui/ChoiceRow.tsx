import type { ReactElement } from 'react';

import { ControlRow, type ControlRowProps } from './ControlRow';
import { SegmentedControl } from './SegmentedControl';

interface ChoiceRowProps<Value extends string> extends Omit<ControlRowProps, 'children'> {
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  choices,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <ControlRow {...rowProps}>
      <SegmentedControl
        label={rowProps.title}
        segments={choices}
        value={value}
        onChange={onChange}
      />
    </ControlRow>
  );
}
