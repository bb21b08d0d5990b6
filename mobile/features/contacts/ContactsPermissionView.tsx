import { useMutation } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import Contact from "lucide-react-native/icons/contact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { queryClient } from "@/api/queryClient";
import { StateView } from "@/components/StateView";
import type { Action } from "@/components/TextLink";
import { useServices } from "@/context/environment";

import { PERMISSION_QUERY_KEY } from "./useContacts";

interface ContactsPermissionViewProps {
  isDenied: boolean;
  alternative: Action;
}

/** Explains the permission before the system asks for it, and after a refusal. */
export function ContactsPermissionView(props: ContactsPermissionViewProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const request = useMutation({
    mutationFn: () => contacts.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
  // Android lets the app ask again after a first refusal, which is a refusal all the same.
  const isDenied = props.isDenied || request.isError || request.data === "undetermined";
  const action = isDenied
    ? { label: t("common.openSettings"), onPress: () => void openSettings() }
    : {
        label: t("common.continue"),
        onPress: () => request.mutate(),
        isLoading: request.isPending,
      };
  return (
    <StateView
      icon={Contact}
      title={t(isDenied ? "contacts.deniedTitle" : "contacts.requestTitle")}
      message={t("contacts.permissionMessage")}
      action={action}
      secondaryAction={props.alternative}
    />
  );
}
