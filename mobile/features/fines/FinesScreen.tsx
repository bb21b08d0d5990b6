import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import CarFront from "lucide-react-native/icons/car-front";
import IdCard from "lucide-react-native/icons/id-card";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { removeVehicle, saveVehicle, useListVehicles } from "@/api/generated/endpoints";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { FormField } from "@/components/FormField";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { ListSkeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { CheckRow } from "@/features/payment/CheckRow";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showErrorToast } from "@/utils/toasts";

import { isPlate, vehicleNumberSchema } from "./vehicleNumbers";

const formSchema = z.object({ number: vehicleNumberSchema });

function openFines(number: string): void {
  router.push(`/fines/${number}`);
}

export function FinesScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const vehicles = useListVehicles();
  const [shouldSave, setShouldSave] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { number: "" },
  });
  const vehicleChange = useMutation({
    mutationFn: (sendChange: () => Promise<unknown>) => sendChange(),
    onSuccess: () => vehicles.refetch(),
    onError: (error) => showErrorToast(error.message),
  });
  const search = handleSubmit(({ number }) => {
    if (shouldSave) vehicleChange.mutate(() => saveVehicle({ number }));
    openFines(number);
  });

  return (
    <ScrollScreen header={<Header title={t("fines.title")} />} onRefresh={vehicles.refetch}>
      <ConnectionBanner />
      <FormField
        control={control}
        name="number"
        label={t("fines.number")}
        placeholder="1234AB01"
        autoCapitalize="characters"
        returnKeyType="search"
        maxLength={32}
        onSubmitEditing={() => void search()}
      />
      <CheckRow label={t("fines.save")} isChecked={shouldSave} onChange={setShouldSave}>
        <Column grow>
          <Text>{t("fines.save")}</Text>
        </Column>
      </CheckRow>
      <Button label={t("fines.search")} isDisabled={!isOnline} onPress={() => void search()} />
      {isOnline && <ErrorNotice error={vehicles.error} onRetry={() => void vehicles.refetch()} />}
      {vehicles.isPending && <ListSkeleton rowCount={1} />}
      {vehicles.data?.length ? (
        <>
          <SectionHeader title={t("fines.saved")} />
          <ListCard>
            {vehicles.data.map(({ number }) => (
              <Row key={number} style={{ marginRight: -12 }}>
                <Column grow>
                  <ListRow
                    leading={<IconTile icon={isPlate(number) ? CarFront : IdCard} tone="red" />}
                    title={number}
                    subtitle={t(isPlate(number) ? "payment.plate" : "fines.licence")}
                    trailing={false}
                    onPress={() => openFines(number)}
                  />
                </Column>
                <IconButton
                  icon={Trash}
                  color="muted"
                  label={t("fines.remove", { number })}
                  isDisabled={!isOnline || vehicleChange.isPending}
                  onPress={() => vehicleChange.mutate(() => removeVehicle(number))}
                />
              </Row>
            ))}
          </ListCard>
        </>
      ) : null}
      <ListCard>
        <ListRow
          leading={<IconTile icon={ReceiptText} tone="neutral" />}
          title={t("fines.other")}
          subtitle={t("fines.otherHint")}
          onPress={() => router.push({ pathname: "/providers", params: { category: "fines" } })}
        />
      </ListCard>
    </ScrollScreen>
  );
}
