import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import type { PickerService } from "@/device/pickers";

import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

/** Android's file providers disagree about the type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.ms-excel",
  "application/csv",
  "text/*",
];

export const pickerService: PickerService = {
  DateTimePicker: Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker,

  async pickImage() {
    // The system photo picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
  },

  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? "application/octet-stream",
      sizeBytes: asset.size ?? null,
    };
  },
};
