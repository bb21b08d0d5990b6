import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListLines } from "@/api/generated/endpoints";
import type { Line } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { QueryView } from "@/components/QueryView";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { useStoredValue } from "@/hooks/useStoredValue";

import { switchLine } from "./activeLine";
import { LineRow } from "./LineRow";
import { StaleLineNotice } from "./StaleLineNotice";
import { storedActiveMsisdn } from "./useHome";

interface LineChooserProps {
  container: ComponentType<PropsWithChildren>;
  onOpenOptions: (line: Line) => void;
  /** Called when the user picks a line or goes on to add one. */
  onDone?: () => void;
}

export function LineChooser(props: LineChooserProps): ReactElement {
  const { container: Container, onOpenOptions, onDone } = props;
  const { t } = useTranslation();
  const lines = useListLines({ query: { staleTime: 0 } });
  const activeMsisdn = useStoredValue(storedActiveMsisdn);

  function selectLine(line: Line): void {
    switchLine(line);
    onDone?.();
  }

  function openLinkForm(): void {
    onDone?.();
    router.push("/lines/add");
  }

  return (
    <QueryView isSection query={lines} skeleton={<ListSkeleton rowCount={2} />}>
      {({ items, maxCount }) => (
        <>
          <CachedDataNotice query={lines} />
          <StaleLineNotice snapshot={items.find((line) => line.isStale)} />
          <Container>
            {items.map((line) => (
              <LineRow
                key={line.msisdn}
                line={line}
                isActive={activeMsisdn ? line.msisdn === activeMsisdn : line.isPrimary}
                onSelect={() => selectLine(line)}
                onOpenOptions={() => onOpenOptions(line)}
              />
            ))}
          </Container>
          {items.length < maxCount ? (
            <Button variant="secondary" icon={Plus} label={t("lines.add")} onPress={openLinkForm} />
          ) : (
            <Text variant="caption" color="muted" align="center">
              {t("lines.limitReached", { maxCount })}
            </Text>
          )}
        </>
      )}
    </QueryView>
  );
}
