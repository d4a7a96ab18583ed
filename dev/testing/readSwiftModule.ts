import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The JavaScript-facing declarations of a local Expo module. */
interface SwiftModule {
  name: string | undefined;
  /** The parameter names of each `Function` and `AsyncFunction`, in order. */
  functions: Record<string, string[]>;
  events: string[];
  /** The `@Field` names of each `Record` struct, in order. */
  records: Record<string, string[]>;
  /** The case names of each `Enumerable` enum, in order. */
  enums: Record<string, string[]>;
  /** Every Swift file of the module without line comments, concatenated. */
  source: string;
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** `declarationPattern` captures a name and a body that `memberPattern` searches. */
function findMembers(
  source: string,
  declarationPattern: RegExp,
  memberPattern: RegExp,
): Record<string, string[]> {
  return Object.fromEntries(
    [...source.matchAll(declarationPattern)].map(([, name, body = '']) => [
      name,
      findCaptures(body, memberPattern),
    ]),
  );
}

/** Reads `modules/<directoryName>/ios`. Types must be declared at the top level. */
export function readSwiftModule(directoryName: string): SwiftModule {
  const directory = join(__dirname, '../../modules', directoryName, 'ios');
  const source = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.swift'))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n')
    .replace(/^\s*\/\/.*$/gm, '');

  return {
    name: findCaptures(source, /\bName\("(\w+)"\)/g)[0],
    functions: findMembers(
      source,
      /\b(?:Async)?Function\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\))?/g,
      /(?:^|,)\s*(\w+):/g,
    ),
    events: findCaptures(source, /\bEvents\(([^)]*)\)/g).flatMap(names =>
      findCaptures(names, /"(\w+)"/g),
    ),
    records: findMembers(
      source,
      /struct (\w+): Record\b[^{]*\{([^]*?)^\}/gm,
      /@Field\s+var (\w+)/g,
    ),
    enums: findMembers(
      source,
      /enum (\w+): String, Enumerable\b[^{]*\{([^]*?)^\}/gm,
      /^\s*case (\w+)$/gm,
    ),
    source,
  };
}
