// `@date-fns/tz` reads UTC offsets from `Intl.DateTimeFormat`, which Hermes implements only in part.
// The polyfill formats in English and defaults to UTC, so it cannot name the phone's time zone.
// `Intl.NumberFormat` stays native, because the system knows the separators of every region.
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
