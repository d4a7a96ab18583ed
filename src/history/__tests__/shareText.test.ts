import { createTestTrack } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { formatShareText } from '../models/shareText';

test('a track with line breaks in its names takes one line', () => {
  const track = createTestTrack('A', {
    title: 'Run 🏃‍♀️\nHome',
    artist: 'Beyonce\u0301\r\n',
  });

  const text = formatShareText(createTestRun([{ plays: [{ track }] }]));

  expect(text.split('\n')).toContain('1. Run 🏃‍♀️ Home – Beyonce\u0301');
});
