import type { ReactElement } from 'react';

import { clampToRange, type IntegerRange } from '../../models/limits';
import {
  formatTimeInput,
  formatTimeWithUnits,
  getNextTimeSec,
  parseTimeSec,
  type DefaultUnit,
} from '../../models/timeInput';
import { Stepper, type StepperFieldProps } from './Stepper';

interface TimeStepperProps extends StepperFieldProps {
  defaultUnit: DefaultUnit;
  /** In seconds. */
  range: IntegerRange;
  /** Defaults to steps that grow with the time. */
  stepSec?: number;
}

/** Shows the units of minutes and seconds, and how any other input is read. */
function getCaption(text: string, timeSec: number | null): string {
  if (timeSec === null) return 'Type min:sec';
  return text === formatTimeInput(timeSec)
    ? 'min : sec'
    : `= ${formatTimeWithUnits(timeSec)}`;
}

export function TimeStepper({
  defaultUnit,
  range,
  stepSec,
  ...fieldProps
}: TimeStepperProps): ReactElement {
  const { label, onChangeText, text } = fieldProps;
  const parsedSec = parseTimeSec(text, defaultUnit);
  const timeSec = parsedSec ?? 0;

  function applyStep(direction: -1 | 1): void {
    const nextSec =
      stepSec === undefined
        ? getNextTimeSec(timeSec, direction)
        : timeSec + direction * stepSec;
    onChangeText(formatTimeInput(clampToRange(nextSec, range)));
  }

  function normalizeText(): void {
    if (parsedSec !== null) onChangeText(formatTimeInput(parsedSec));
  }

  return (
    <Stepper
      {...fieldProps}
      caption={getCaption(text, parsedSec)}
      decreaseLabel={`Decrease ${label.toLowerCase()}`}
      increaseLabel={`Increase ${label.toLowerCase()}`}
      inputProps={{
        'aria-label': `${label} in minutes and seconds`,
        // The number pad has no colon.
        keyboardType: 'numbers-and-punctuation',
        onBlur: normalizeText,
      }}
      isAtMax={timeSec >= range.max}
      isAtMin={timeSec <= range.min}
      onStep={applyStep}
      valueText={formatTimeWithUnits(timeSec)}
    />
  );
}
