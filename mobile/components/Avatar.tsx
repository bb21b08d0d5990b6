import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";

import type { Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Column } from "./Stack";
import { Text } from "./Text";

const TONES: Tone[] = ["violet", "green", "blue", "amber"];

interface AvatarProps {
  name: string;
  isPrimary?: boolean;
  size?: number;
}

/** The name's first letter, in a colour that the name determines. */
export function Avatar({ name, isPrimary, size = 42 }: AvatarProps): ReactElement {
  const colors = useColors();
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();
  const tone = TONES[(name.charCodeAt(0) + name.length) % TONES.length] ?? "neutral";
  const foreground = isPrimary ? "onPrimary" : tone;
  const backgroundColor = colors[isPrimary ? "primary" : (`${tone}Tint` as const)];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      {initial ? (
        <Text
          weight="bold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initial}
        </Text>
      ) : (
        <UserRound size={size * 0.48} color={colors[foreground]} />
      )}
    </Column>
  );
}
