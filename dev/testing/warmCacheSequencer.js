const Sequencer = require('@jest/test-sequencer').default;

const isNative = ({ context }) => context.config.displayName.name === 'native';

/**
 * With an empty cache, each worker that starts a screen test compiles React
 * Native. This order lets one worker do it while the others run logic tests.
 */
module.exports = class WarmCacheSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstScreenTest = sortedTests.find(({ path }) =>
      path.endsWith('.tsx'),
    );
    const getRank = test => {
      if (test === firstScreenTest) return 0;
      return isNative(test) ? 2 : 1;
    };
    return sortedTests.sort(
      (first, second) => getRank(first) - getRank(second),
    );
  }
};
