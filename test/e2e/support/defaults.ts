export const TIME_ZONE = "America/Mexico_City";
/** A Monday. */
export const TODAY = "2026-03-16";
export const START_TIME = "09:00";
/** The demo organisation is loaded in the middle of its working day. */
export const DEMO_START_TIME = "11:42";

/** The password of every user, in the demo organisation too. */
export const PASSWORD = "vereda-demo";

export const ZONE_POLYGON = [
  { lat: 19.43, lng: -99.15 },
  { lat: 19.43, lng: -99.13 },
  { lat: 19.45, lng: -99.13 },
  { lat: 19.45, lng: -99.15 },
];
export const INSIDE_ZONE = { lat: 19.44, lng: -99.14 };
export const OUTSIDE_ZONE = { lat: 19.46, lng: -99.14 };
