import { refreshAccountData } from "@/api/queryClient";
import { goBack } from "@/utils/navigation";

/** Returns to the previous screen, which then shows the saved or deleted item's new state. */
export function leaveAfterChange(): void {
  goBack();
  void refreshAccountData();
}
