import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { AppRoot } from "@/app-root";
import { defineLocationTask } from "@/device/location-task";
import { createDeviceServices } from "@/device/services";

import "../sample-flights";
import "../sample-lookups";
import { getDevApiUrl } from "../api-url";
import { getPhoneOverrides } from "../fakes/following-services";
import { DevPanel } from "../panel/dev-panel";

// The development server runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const deviceServices = createDeviceServices(getDevApiUrl(host));
const services = { ...deviceServices, ...getPhoneOverrides(deviceServices) };

defineLocationTask(services);

registerRootComponent(() => (
  <AppRoot services={services}>
    <DevPanel />
  </AppRoot>
));
