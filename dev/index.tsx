import "@expo/metro-runtime";
import "@/lib/intl-polyfills";
import { Platform } from "react-native";

if (Platform.OS === "web") {
  // Skia reads CanvasKit when it is imported, so the app loads after the WebAssembly modules.
  void import("./browser/load-vendor-modules")
    .then(({ loadVendorModules }) => loadVendorModules())
    .then(async (sqlJs) => (await import("./browser/start-browser-app")).startBrowserApp(sqlJs));
} else {
  // Synchronous, because background tasks must be defined while the bundle evaluates.
  require("./phone/start-phone-app");
}
