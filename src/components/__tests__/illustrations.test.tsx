import { render } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Illustration, illustrations } from '../illustrations/Illustration';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const names = Object.keys(illustrations).sort();

function listUsedNames() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.tsx') && !file.includes('__tests__'))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap(source => [...source.matchAll(/illustration(?:="|: ')(\w+)/g)])
    .map(match => match[1]);
}

test('each illustration belongs to exactly one empty state', () => {
  expect(listUsedNames().sort()).toEqual(names);
});

test('no two illustrations draw the same shapes', () => {
  const drawings = names.map(name =>
    JSON.stringify(render(<Illustration name={name} />).toJSON()),
  );

  expect(new Set(drawings).size).toBe(names.length);
});
