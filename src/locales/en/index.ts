import alerts from "./alerts.json";
import answers from "./answers.json";
import attendance from "./attendance.json";
import camera from "./camera.json";
import common from "./common.json";
import errors from "./errors.json";
import format from "./format.json";
import formBuilder from "./formBuilder.json";
import home from "./home.json";
import imports from "./imports.json";
import manage from "./manage.json";
import password from "./password.json";
import permissions from "./permissions.json";
import personDay from "./personDay.json";
import privacy from "./privacy.json";
import products from "./products.json";
import reportExport from "./reportExport.json";
import reports from "./reports.json";
import route from "./route.json";
import schedules from "./schedules.json";
import settings from "./settings.json";
import signIn from "./signIn.json";
import storeEditor from "./storeEditor.json";
import stores from "./stores.json";
import sync from "./sync.json";
import tabs from "./tabs.json";
import team from "./team.json";
import tracking from "./tracking.json";
import users from "./users.json";
import visit from "./visit.json";
import visitDetail from "./visitDetail.json";
import zones from "./zones.json";

export const en = {
  alerts,
  answers,
  attendance,
  camera,
  common,
  errors,
  formBuilder,
  format,
  home,
  imports,
  manage,
  password,
  permissions,
  personDay,
  privacy,
  products,
  reportExport,
  reports,
  route,
  schedules,
  settings,
  signIn,
  storeEditor,
  stores,
  sync,
  tabs,
  team,
  tracking,
  users,
  visit,
  visitDetail,
  zones,
};
