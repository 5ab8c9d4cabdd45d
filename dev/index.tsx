import "@expo/metro-runtime";
import "@/lib/intl-polyfills";
import { Platform } from "react-native";

import { loadVendorModules } from "./browser/load-vendor-modules";

// Each set is evaluated only on its own platform, because several of its libraries throw on the other.
if (Platform.OS === "web") {
  // Skia reads CanvasKit when it is imported, so the app loads after the WebAssembly modules.
  void loadVendorModules().then((sqlJs) =>
    require("./browser/start-browser-app").startBrowserApp(sqlJs),
  );
} else {
  require("./phone/start-phone-app");
}
