const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/**
 * Gives Firebase its CommonJS browser builds, whose transport is HTTP as on a phone; the Node
 * build's gRPC listeners can stall on the emulator. Auth keeps its React Native build.
 */
module.exports = function resolveModule(request, options) {
  if (!/^@?firebase\//.test(request)) return resolveForReactNative(request, options);
  const platformCondition = request === '@firebase/auth' ? 'react-native' : 'browser';
  return resolveForReactNative(request, {
    ...options,
    conditions: [platformCondition, 'require', 'default'],
  });
};
