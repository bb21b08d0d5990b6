import { Image, type ImageSource } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getTokens } from "@/api/tokens";
import { refreshTokens } from "@/api/client";
import { Touchable } from "@/components/Touchable";
import { RADII } from "@/constants/theme";
import { useEnvironment } from "@/context/environment";
import { useColors } from "@/hooks/useColors";

import { openPhoto } from "./openPhoto";

const WIDTH = 220;
const MIN_HEIGHT = 110;
const MAX_HEIGHT = 290;

interface ChatPhotoProps {
  /** A path on the server, or the id of a photo that is still on the device. */
  location: { path: string } | { localId: string };
  aspectRatio: number;
}

export function ChatPhoto({ location, aspectRatio }: ChatPhotoProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { settings, services } = useEnvironment();
  const [status, setStatus] = useState<"firstAttempt" | "secondAttempt" | "failed">("firstAttempt");
  const isRemote = "path" in location;
  const uri = isRemote
    ? settings.apiUrl + location.path
    : services.photos.getPhotoUri(location.localId);
  const accessToken = isRemote ? getTokens()?.accessToken : undefined;
  const source = useMemo(
    (): ImageSource =>
      accessToken
        ? { uri, cacheKey: uri, headers: { Authorization: `Bearer ${accessToken}` } }
        : { uri },
    [uri, accessToken],
  );

  function handleError(): void {
    // The image loader sends the token itself, so nothing has refreshed an expired one.
    if (status !== "firstAttempt") return setStatus("failed");
    refreshTokens().then(
      () => setStatus("secondAttempt"),
      () => setStatus("failed"),
    );
  }

  const height = Math.min(Math.max(WIDTH / aspectRatio, MIN_HEIGHT), MAX_HEIGHT);
  const frame = [styles.frame, { height, backgroundColor: colors.fill }];
  if (status === "failed") {
    return (
      <Touchable
        label={`${t("chat.photo")}, ${t("common.retry")}`}
        onPress={() => setStatus("firstAttempt")}
        style={frame}
      >
        <ImageOff size={28} color={colors.muted} />
      </Touchable>
    );
  }
  return (
    <Touchable label={t("chat.photo")} onPress={() => openPhoto(source)} style={frame}>
      <Image
        source={source}
        accessibilityLabel={t("chat.photo")}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    maxWidth: "100%",
    borderRadius: RADII.tile,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
