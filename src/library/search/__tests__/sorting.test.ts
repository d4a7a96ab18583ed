import { createSeededRandom } from '../../../utils/seededRandom';
import { runToCompletion } from '../../../utils/timeSlices';
import { sortIndexes, sortStrings } from '../sorting';

/** Includes counts that need no merge, one merge and several. */
const KEY_COUNTS = [0, 1, 2_500, 2_501, 12_345];

/** Short keys of few characters, so that many are equal or a prefix of another. */
function createKeys(count: number): string[] {
  const random = createSeededRandom(1);
  const pickCharacter = () => 'ab 伝'.charAt(random() * 4);
  return Array.from({ length: count }, () =>
    Array.from({ length: random() * 6 }, pickCharacter).join(''),
  );
}

test.each(KEY_COUNTS)('sorts %i strings as the built-in sort does', count => {
  const keys = createKeys(count);

  expect(runToCompletion(sortStrings(keys))).toEqual(keys.toSorted());
});

test.each(KEY_COUNTS)('sorts the indexes of %i keys stably', count => {
  const keys = createKeys(count);
  const expectedIndexes = [...keys.keys()].sort(
    (first, second) =>
      Number(keys[first] > keys[second]) - Number(keys[first] < keys[second]),
  );

  expect(runToCompletion(sortIndexes(keys))).toEqual(expectedIndexes);
});
