import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import Toast from "react-native-toast-message";

import { configureClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import { fakeServer } from "@/test/fakeServer";

import { useReceiptEmail } from "./useReceiptEmail";

const ROUTE = "POST /payments/transaction-1/receipt-email";

function requestReceipt(): void {
  configureClient(fakeServer.getUrl(), jest.fn());
  const { result } = renderHook(() => useReceiptEmail("transaction-1"), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  act(() => result.current.send());
}

it("says where the receipt went", async () => {
  const showToast = jest.spyOn(Toast, "show");
  fakeServer.respond(ROUTE, { email: "farid@example.com" });

  requestReceipt();

  const expectedToast = { type: "success", text1: "Receipt sent to farid@example.com" };
  await waitFor(() => expect(showToast).toHaveBeenCalledWith(expectedToast));
});

it("asks for an address when the account has none", async () => {
  const pushRoute = jest.spyOn(router, "push").mockImplementation();
  fakeServer.refuse(ROUTE, 409, "email_missing", "Add your email address first.");

  requestReceipt();

  await waitFor(() => expect(pushRoute).toHaveBeenCalledWith("/profile/email"));
});
