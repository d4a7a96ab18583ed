// A test without JSX renders nothing, so it does not wait for React Native to load.
if (expect.getState().testPath?.endsWith('.tsx')) require('./setupRendering');
