const resolveReactNative = require("@react-native/jest-preset/jest/resolver");

/** Selects the JavaScript implementation of react-native-worklets over the native one. */
module.exports = (request, options) => {
  const isWorklets = `${options.basedir}/${request}`.includes("react-native-worklets");
  const extensions = options.extensions?.filter((name) => !isWorklets || !name.includes("native"));
  return resolveReactNative(request, { ...options, extensions });
};
