import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

function isUnlabelledControl({ type, props, children }: typeof screen.root): boolean {
  const label = props["aria-label"] ?? props.accessibilityLabel;
  const role = props.role ?? props.accessibilityRole;
  if (typeof type !== "string") return false;
  if (type.endsWith("TextInput")) return !label;
  if (type.endsWith("Text") && props.onPress) return !role || children.length === 0;
  return (props.onClick || type.endsWith("Switch")) && !(role && label);
}

/** Describes each rendered control that a screen reader could not name. */
export function listUnlabelledControls(): string[] {
  // `screen` has this flag until a test renders something.
  if ("isDetached" in screen) return [];
  const controls: (typeof screen.root)[] = screen.UNSAFE_root.findAll(isUnlabelledControl);
  return controls
    .filter((control) => !isHiddenFromAccessibility(control))
    .map(({ type, props }) => `${type} with props ${Object.keys(props).join(", ")}`);
}
