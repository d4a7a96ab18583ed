import type { ReactElement } from 'react';

import { formatCount } from '../../../formatting/formatCount';
import { clampToRange, type IntegerRange } from '../../models/limits';
import { parseCount } from '../../models/timeInput';
import { Stepper, type StepperFieldProps } from './Stepper';

interface CountStepperProps extends StepperFieldProps {
  range: IntegerRange;
  /** A singular noun, such as "round". */
  unit: string;
  /** Replaces the unit below the number. */
  caption?: string;
}

export function CountStepper({
  caption,
  range,
  unit,
  ...fieldProps
}: CountStepperProps): ReactElement {
  const count = parseCount(fieldProps.text) ?? 0;
  return (
    <Stepper
      {...fieldProps}
      caption={caption ?? (count === 1 ? unit : `${unit}s`)}
      decreaseLabel={`Fewer ${unit}s`}
      increaseLabel={`More ${unit}s`}
      inputProps={{
        'aria-label': `Number of ${unit}s`,
        keyboardType: 'number-pad',
      }}
      isAtMax={count >= range.max}
      isAtMin={count <= range.min}
      onStep={direction =>
        fieldProps.onChangeText(String(clampToRange(count + direction, range)))
      }
      valueText={formatCount(count, unit)}
    />
  );
}
