import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const DATABASE_SIZE_MB = 200;

/** Raises Android's 6 MB limit on AsyncStorage, which holds the record queue. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
