module.exports = {
  dependencies: {
    // Apple Watch only. The library's Android sources do not compile.
    "react-native-watch-connectivity": { platforms: { android: null } },
  },
};
