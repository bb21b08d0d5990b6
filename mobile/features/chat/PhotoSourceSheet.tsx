import { useMutation } from "@tanstack/react-query";
import * as Linking from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DividedList } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { useServices } from "@/context/environment";
import type { LocalPhoto } from "@/services/photos";

export function PhotoSourceSheet({
  onPick,
  ...controls
}: SheetControls & { onPick: (photo: LocalPhoto) => void }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const picking = useMutation({
    mutationFn: (source: "camera" | "library") => photos.pickPhoto(source),
    onSuccess: (result) => {
      if (typeof result === "string") return;
      controls.onClose();
      onPick(result);
    },
  });
  return (
    <Sheet {...controls} title={t("chat.addPhoto")}>
      <DividedList>
        <ListRow
          leading={<IconTile icon={Camera} tone="blue" />}
          title={t("chat.takePhoto")}
          onPress={() => picking.mutate("camera")}
        />
        <ListRow
          leading={<IconTile icon={Images} tone="violet" />}
          title={t("chat.choosePhoto")}
          onPress={() => picking.mutate("library")}
        />
      </DividedList>
      {picking.isError && <Notice tone="red" message={t("chat.photoUnreadable")} />}
      {picking.data === "denied" && (
        <>
          <Notice tone="amber" message={t("chat.cameraDenied")} />
          <Button
            variant="secondary"
            label={t("common.openSettings")}
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </Sheet>
  );
}
