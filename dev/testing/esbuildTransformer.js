const { transformSync } = require('esbuild');

/** A Jest transformer for files that need no Babel plugin. It does not hoist `jest.mock`. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      banner: '"use strict";',
      format: 'cjs',
      jsx: 'automatic',
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'jsx',
      sourcefile,
      sourcemap: true,
    }),
};
