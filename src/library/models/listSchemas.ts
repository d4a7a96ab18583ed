import { z } from 'zod';

// z.array allocates a result for each element, which is too slow for the
// hundreds of thousands of values that are read at launch.

function isListOf(type: 'number' | 'string', value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  const { length } = value;
  for (let index = 0; index < length; index += 1) {
    if (typeof value[index] !== type) return false;
  }
  return true;
}

export const stringListSchema = z.custom<string[]>(
  value => isListOf('string', value),
  'Expected an array of strings',
);

export const numberListSchema = z.custom<number[]>(
  value => isListOf('number', value),
  'Expected an array of numbers',
);
