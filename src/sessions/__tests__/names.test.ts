import fc from 'fast-check';

import {
  createBlockName,
  createCopyName,
  createSessionName,
  normalizeName,
  validateName,
} from '../models/names';

test('a name is trimmed, and its line breaks become spaces', () => {
  expect(normalizeName('  Leg\nDay ')).toBe('Leg Day');
});

test('a blank name is invalid', () => {
  expect(validateName('  ')).toBe('Enter a name');
});

test('a name of only invisible characters is invalid', () => {
  expect(validateName('\u200b\u200e')).toBe('Enter a name');
});

test('a letter and its combining accent count once', () => {
  expect(validateName('e\u0301'.repeat(60))).toBeNull();
});

test('the length of a name is counted in code points after trimming', () => {
  expect(validateName(` ${'🏃'.repeat(60)} `)).toBeNull();
});

test('a name of 61 code points is invalid', () => {
  expect(validateName('🏃'.repeat(61))).toBe(
    'Use 60 characters or fewer (now 61)',
  );
});

test('a block is named after its position', () => {
  expect(createBlockName(2, ['Warm-up', 'Tempo'])).toBe('Block 3');
});

test('a default block name skips a number that is in use', () => {
  expect(createBlockName(1, ['Block 2'])).toBe('Block 3');
});

test('a second new session gets a number', () => {
  expect(createSessionName(['New Session'])).toBe('New Session 2');
});

test('a copy of a copy gets a number instead of a second suffix', () => {
  expect(createCopyName('Spin copy', ['Spin', 'Spin copy'])).toBe(
    'Spin copy 2',
  );
});

test('repeated copies of any valid name are valid, normalized and distinct', () => {
  const validNames = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' })
    .map(normalizeName)
    .filter(name => validateName(name) === null);
  const property = fc.property(validNames, name => {
    const names = [name];
    while (names.length < 12) names.push(createCopyName(name, names));

    expect(names.filter(item => validateName(item) !== null)).toEqual([]);
    expect(names.map(normalizeName)).toEqual(names);
    expect(new Set(names).size).toBe(names.length);
  });
  fc.assert(property, { seed: 2, numRuns: 200 });
});

test('shortening a name for its copy never splits a surrogate pair', () => {
  expect(createCopyName('🏃'.repeat(60), [])).toBe(`${'🏃'.repeat(55)} copy`);
});
