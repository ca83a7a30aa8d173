import { fireEvent, screen } from "@testing-library/react-native";

import { CardList } from "@/components/CardList";
import { MapCanvas } from "@/components/MapCanvas";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";

import { IN, OUT } from "./factories";
import { createFakeDevice } from "./fakeDevice";
import { renderComponent } from "./renderComponent";

test("renders the rows of a virtualised list", async () => {
  await renderComponent(
    <CardList
      items={["First", "Second"]}
      getKey={String}
      renderRow={(item) => <Text>{item}</Text>}
    />,
  );

  expect(screen.getByText("Second")).toBeVisible();
});

test("renders the content of a sheet", async () => {
  await renderComponent(
    <Sheet title="Could not visit" onClose={jest.fn()}>
      <TextField label="Reason" />
    </Sheet>,
  );

  expect(screen.getByLabelText("Reason")).toBeVisible();
});

test("reports a tap on the map", async () => {
  const onPress = jest.fn();
  await renderComponent(<MapCanvas focusPositions={[IN]} onPress={onPress} />);

  fireEvent.press(screen.getByTestId("map"), OUT);

  expect(onPress).toHaveBeenCalledWith(OUT);
});

test("reports where a marker was dragged", async () => {
  const onDragEnd = jest.fn();
  const device = createFakeDevice();
  await renderComponent(
    <MapCanvas focusPositions={[IN]}>
      <device.map.Marker position={IN} accessibilityLabel="Corner 1" onDragEnd={onDragEnd}>
        {null}
      </device.map.Marker>
    </MapCanvas>,
    { device },
  );

  fireEvent(screen.getByLabelText("Corner 1"), "dragEnd", OUT);

  expect(onDragEnd).toHaveBeenCalledWith(OUT);
});
