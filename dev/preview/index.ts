import "./global.css";

import { registerRootComponent } from "expo";

import { createPhoneApp } from "./createPhoneApp";
import { DesktopPage } from "./panel/DesktopPage";

const MIN_DESKTOP_WIDTH = 760;

// The desktop page loads this entry again in a phone-sized iframe.
const isDesktopWindow = window.self === window.top && window.innerWidth >= MIN_DESKTOP_WIDTH;

registerRootComponent(isDesktopWindow ? DesktopPage : createPhoneApp());
