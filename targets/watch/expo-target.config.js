/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "OverwingWatch",
  displayName: "Overwing",
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../assets/icons/icon.png",
  colors: { $accent: "#f5a843" },
  frameworks: ["CoreLocation", "WatchConnectivity"],
};
