import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from '../models/recoveryCode';

const secret = Uint8Array.from({ length: 16 }, (_, index) => index);
const code = formatRecoveryCode(secret);
const secrets = fc.uint8Array({ minLength: 16, maxLength: 16 });

test('a code has eight groups of four characters', () => {
  expect(code).toMatch(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){7}$/);
});

test('every formatted secret parses back', () => {
  fc.assert(
    fc.property(secrets, anySecret => {
      expect(parseRecoveryCode(formatRecoveryCode(anySecret))).toEqual({
        isValid: true,
        secret: anySecret,
      });
    }),
    { seed: 1 },
  );
});

test.each([
  ['lowercase letters', code.toLowerCase()],
  ['no dashes', code.replaceAll('-', '')],
  ['spaces and line breaks', ` ${code.replaceAll('-', ' \n')} `],
  ['typographic dashes', code.replaceAll('-', '—')],
  ['O for 0 and l for 1', code.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['full-width digits', code.replaceAll('0', '０')],
  ['periods and commas', `${code.replaceAll('-', ', ')}.`],
  ['quotation marks', `“${code}”`],
  ['invisible direction marks', `\u202a${code}\u202c\u200e`],
  ['a time before the label', `[06:42] Splitbeat recovery code: ${code}`],
  ['the label of the shared text', `Splitbeat recovery code: ${code}`],
])('accepts a code with %s', (_description, input) => {
  expect(parseRecoveryCode(input)).toEqual({ isValid: true, secret });
});

test('the checksum detects a typo at each index', () => {
  const characters = code.replaceAll('-', '');

  for (let index = 0; index < characters.length; index += 1) {
    const typo = characters[index] === 'X' ? 'Y' : 'X';
    const input =
      characters.slice(0, index) + typo + characters.slice(index + 1);

    expect(parseRecoveryCode(input)).toEqual({
      isValid: false,
      userMessage: expect.stringContaining('typo'),
    });
  }
});

test('an incomplete code names its length', () => {
  expect(parseRecoveryCode(code.slice(0, -1))).toMatchObject({
    userMessage: 'A recovery code has 32 characters. You entered 31.',
  });
});

test('a character outside the alphabet is named', () => {
  expect(parseRecoveryCode(`u${code.slice(1)}`)).toMatchObject({
    userMessage: 'A recovery code never contains “U”.',
  });
});

test('arbitrary text is refused without an exception', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 40 }),
      input => !parseRecoveryCode(input).isValid,
    ),
    { seed: 1 },
  );
});
