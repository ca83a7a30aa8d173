import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Google Play requires this flag of an app that reports an employee's location. */
const withMonitoringToolFlag: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, "isMonitoringTool", "enterprise_management");
    return modConfig;
  });

export default withMonitoringToolFlag;
