import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// The measurements of FlashList's own `jestSetup`, whose other mock names a removed export.
// A list renders its first 25 or so rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 50 }),
  };
});

// react-native-draggable-flatlist uses the deprecated InteractionManager. Other warnings remain.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const warnOnce = jest.requireActual("react-native/Libraries/Utilities/warnOnce").default;
  return {
    __esModule: true,
    default(key: string, message: string) {
      if (key !== "interaction-manager-deprecated") warnOnce(key, message);
    },
  };
});
