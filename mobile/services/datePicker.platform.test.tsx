import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button, Platform } from "react-native";

import { deviceDatePickerService } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LIMITS = { minimumDate: new Date("2027-01-07"), maximumDate: new Date("2027-01-10") };
const PICKED_TIME = new Date("2027-01-08T09:30:00Z");
const EVENT = { nativeEvent: { timestamp: PICKED_TIME.getTime(), utcOffset: 300 } };

/** Answers the platform's picker, and returns the options of its day selection. */
function pickTime(): object | undefined {
  if (Platform.OS === "ios") {
    const props = jest.mocked(DateTimePicker).mock.lastCall?.[0];
    props?.onValueChange?.(EVENT, PICKED_TIME);
    return props;
  }
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  openDialog.mockImplementation((options) => options.onValueChange?.(EVENT, PICKED_TIME));
  fireEvent.press(screen.getByRole("button"));
  return openDialog.mock.calls[0]?.[0];
}

it("limits the native picker in the operator's time zone and reports its time once", () => {
  const onChange = jest.fn();
  render(
    <deviceDatePickerService.DateTimeField
      {...LIMITS}
      label="From"
      theme="light"
      value={LIMITS.minimumDate}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <Button accessibilityLabel="Open" title="From" onPress={openPicker} />
      )}
    />,
  );

  expect(pickTime()).toMatchObject({ ...LIMITS, timeZoneName: "Asia/Dushanbe" });
  expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
});
