import { expect, jest, test } from "@jest/globals";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Keyboard, Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PickerField } from "@/components/PickerField";
import { Sheet } from "@/components/Sheet";

const renderOptions = { wrapper: SafeAreaProvider };

test("opening a sheet dismisses the keyboard", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await renderAsync(
    <Sheet visible title="More" onClose={jest.fn()} />,
    renderOptions,
  );
  expect(dismiss).toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test("the back button asks before it discards typed text", async () => {
    const onClose = jest.fn();
    await renderAsync(
      <Sheet visible dirty title="Reason" onClose={onClose} />,
      renderOptions,
    );
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    expect(screen.getByText("Discard what you typed?")).toBeTruthy();
    expect(onClose).not.toHaveBeenCalled();
  });
}

if (Platform.OS === "ios") {
  test("the picker wheel keeps its rows after the first choice", async () => {
    const props = {
      label: "Truck",
      options: [{ value: "12", label: "Truck 12" }],
      onChange: jest.fn(),
    };
    await renderAsync(<PickerField {...props} value={null} />, renderOptions);
    fireEvent.press(screen.getByRole("button", { name: "Truck" }));
    await screen.rerenderAsync(<PickerField {...props} value="12" />);
    const rows = screen.UNSAFE_getByType(Picker).props.children;
    expect(rows.map((row) => row.props.label)).toEqual(["Choose…", "Truck 12"]);
  });
}
