import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wallet from "lucide-react-native/icons/wallet";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { usePrimaryHome } from "@/features/lines/useHome";
import { AmountField } from "@/features/payment/AmountField";
import { PaymentScreen } from "@/features/payment/PaymentScreen";
import { useQuote } from "@/features/payment/useQuote";
import { formatMoney } from "@/utils/amounts";
import { amountSchema } from "@/utils/formSchemas";

const formSchema = z.object({ amount: amountSchema });
const WALLET = { type: "wallet" } as const;

interface BalanceRowProps {
  type: "wallet" | "phone_balance";
  balance: string;
  caption: string;
}

function BalanceRow({ type, balance, caption }: BalanceRowProps): ReactElement {
  const { t } = useTranslation();
  const isWallet = type === "wallet";
  return (
    <ListRow
      leading={
        <IconTile icon={isWallet ? Wallet : Smartphone} tone={isWallet ? "amber" : "green"} />
      }
      title={t(isWallet ? "common.wallet" : "common.phoneBalance")}
      subtitle={formatMoney(balance)}
      trailing={
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      }
    />
  );
}

/** Moves money between the wallet and the primary line's phone balance. */
export function MoveScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ amount?: string }>();
  const home = usePrimaryHome();
  const [direction, setDirection] = useState<"toWallet" | "toPhone">("toWallet");
  const { control } = useForm({
    mode: "onTouched",
    resolver: zodResolver(formSchema),
    defaultValues: { amount: params.amount ?? "" },
  });
  const phoneBalance = { type: "phone_balance", msisdn: home.data?.line.msisdn } as const;
  const [source, destination] =
    direction === "toWallet" ? [phoneBalance, WALLET] : [WALLET, phoneBalance];
  const quote = useQuote(source, home.data ? destination : null, useWatch({ control }).amount);

  return (
    <PaymentScreen title={t("balances.moveTitle")} quote={quote}>
      <SegmentedControl
        options={[
          { value: "toWallet", label: t("balances.toWallet") },
          { value: "toPhone", label: t("balances.toPhone") },
        ]}
        value={direction}
        onChange={setDirection}
      />
      <QueryView isSection query={home} skeleton={<ListSkeleton rowCount={2} />}>
        {({ line, wallet }) => {
          const balances = { wallet: wallet.balance, phone_balance: line.phoneBalance };
          return (
            <ListCard>
              <BalanceRow
                type={source.type}
                balance={balances[source.type]}
                caption={t("balances.from")}
              />
              <BalanceRow
                type={destination.type}
                balance={balances[destination.type]}
                caption={t("balances.to")}
              />
            </ListCard>
          );
        }}
      </QueryView>
      <AmountField control={control} name="amount" quote={quote} />
    </PaymentScreen>
  );
}
