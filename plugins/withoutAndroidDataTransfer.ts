import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";
import path from "node:path";

const RESOURCE_NAME = "data_extraction_rules";
const EXCLUSIONS = {
  exclude: ["root", "file", "database", "sharedpref"].map((domain) => ({
    $: { domain, path: "." },
  })),
};

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": EXCLUSIONS, "device-transfer": EXCLUSIONS },
        },
      });
      return modConfig;
    },
  ]);

/**
 * From Android 12, `allowBackup="false"` no longer prevents a transfer to a new phone. These rules
 * keep the tokens and the record queue on the phone that created them.
 */
const withoutAndroidDataTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withoutAndroidDataTransfer;
