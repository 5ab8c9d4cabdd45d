module.exports = {
  dependencies: {
    // iOS only. On Android it would link the Google Maps SDK, which the app never calls.
    "react-native-maps": { platforms: { android: null } },
    // Apple Watch only. The library's Android sources do not compile. Its pod has the name of
    // Apple's framework, which it would shadow if the Podfile had `use_frameworks!`.
    "react-native-watch-connectivity": { platforms: { android: null } },
  },
};
