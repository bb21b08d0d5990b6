import { render, screen } from "@testing-library/react-native";
import { Pressable, TextInput, View } from "react-native";

import { listUnlabelledControls } from "./accessibility";

it.each([
  ["a pressable without a label", <Pressable key="1" role="button" onPress={jest.fn()} />],
  ["a pressable without a role", <Pressable key="2" aria-label="Pay" onPress={jest.fn()} />],
  ["an input without a label", <TextInput key="3" />],
])("reports %s", (_name, control) => {
  render(<View>{control}</View>);
  const reportedControls = listUnlabelledControls();
  screen.rerender(<View />);

  expect(reportedControls).toHaveLength(1);
});
