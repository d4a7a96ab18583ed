import { z } from 'zod';

// z.array allocates a result for each element, which is too slow for the
// hundreds of thousands of values that are read at launch.

export const stringListSchema = z.custom<string[]>(
  value =>
    Array.isArray(value) && value.every(item => typeof item === 'string'),
  'Expected an array of strings',
);

export const numberListSchema = z.custom<number[]>(
  value =>
    Array.isArray(value) && value.every(item => typeof item === 'number'),
  'Expected an array of numbers',
);
