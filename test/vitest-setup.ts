// The phone runs on these polyfills, so the tests do too.
import "@/lib/intl-polyfills";
import { i18n } from "@lingui/core";
import fc from "fast-check";
import { beforeEach } from "vitest";

import { restoreConditionValues } from "@dev/fakes/controls";

i18n.loadAndActivate({ locale: "en", messages: {} });
fc.configureGlobal({ seed: 20250302 });

beforeEach(() => restoreConditionValues({}));
