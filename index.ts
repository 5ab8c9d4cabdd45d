import "@/lib/intl-polyfills";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app-root";
import { parseReleaseApiUrl } from "@/device/api-url";
import { defineLocationTask } from "@/device/location-task";
import { createDeviceServices } from "@/device/services";

const services = createDeviceServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

// At module scope, because a background launch mounts no React tree.
defineLocationTask(services);

registerRootComponent(() => createElement(AppRoot, { services }));
