const resolve = require('react-native-worklets/jest/resolver');

const { isUnused } = require('../scripts/unused-modules');

/** Tests run without the modules that a build leaves out. */
module.exports = (request, options) => {
  const file = resolve(request, options);
  return isUnused(file) ? require.resolve('metro-runtime/src/modules/empty-module.js') : file;
};
