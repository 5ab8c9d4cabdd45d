// Hermes has no Intl.Locale or Intl.PluralRules, and its DateTimeFormat has time zone defects.
// Each polyfill needs the ones above it. DateTimeFormat's default zone is UTC: always name a zone.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
