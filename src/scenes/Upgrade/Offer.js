import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Caption from "~/components/Caption";
import { t } from "~/i18n";
import { useServices } from "~/services/ServicesContext";

import Notice from "./Notice";
import Plans from "./Plans";
import useCheckout from "./useCheckout";

const OUTCOME_BANNERS = {
  purchaseFailed: { tone: "error", icon: "alert-circle-outline" },
  restoreFailed: { tone: "error", icon: "alert-circle-outline" },
  nothingToRestore: { icon: "information-outline" },
};

function getNotice({ data: products, isError, refetch }, onClose) {
  if (isError && !products) {
    const action = { label: t("common.retry"), onPress: () => refetch() };
    return { name: "pricesFailed", icon: "cloud-off-outline", action };
  }
  if (products?.length === 0) {
    const action = { label: t("upgrade.done"), onPress: onClose };
    return { name: "notOnSale", icon: "store-off-outline", action };
  }
  return null;
}

/** What a free user can do: subscribe, if Pro is on sale, or restore. */
export default function Offer({ onClose }) {
  const { billing } = useServices();
  const productsQuery = useQuery({
    queryKey: ["products"],
    queryFn: () => billing.getProducts(),
  });
  const { status, isBusy, purchaseProduct, restorePurchases } = useCheckout();
  const notice = getNotice(productsQuery, onClose);

  return (
    <View>
      {status in OUTCOME_BANNERS && (
        <View style={styles.outcome}>
          <Banner
            {...OUTCOME_BANNERS[status]}
            message={t(`upgrade.outcomes.${status}`)}
          />
        </View>
      )}
      {notice ? (
        <Notice {...notice} />
      ) : (
        <Plans
          products={productsQuery.data}
          status={status}
          isBusy={isBusy}
          onPurchase={purchaseProduct}
        />
      )}
      <Button
        mode="text"
        label={t("upgrade.restore")}
        isLoading={status === "restoring"}
        disabled={isBusy}
        onPress={restorePurchases}
      />
      {!notice && <Caption isCentered>{t("upgrade.renewal")}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({ outcome: { marginBottom: 8 } });
