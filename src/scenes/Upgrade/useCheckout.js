import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "~/services/ServicesContext";
import { applyEntitlement } from "~/stores/entitlement";
import trackEvent from "~/stores/trackEvent";

/**
 * Purchases or restores Pro, then returns to the previous screen. `status` is
 * "idle", "purchasing", "restoring" or a key of `upgrade.outcomes`.
 */
export default function useCheckout() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const [status, setStatus] = useState("idle");

  function unlockPro(entitlement) {
    // The user can close the screen before the store answers.
    if (navigation.isFocused()) navigation.goBack();
    applyEntitlement(entitlement);
  }

  async function purchaseProduct(productId) {
    setStatus("purchasing");
    try {
      const entitlement = await billing.purchase(productId);
      if (!entitlement) return setStatus("idle");
      if (entitlement.tier !== "pro") return setStatus("purchaseFailed");
      trackEvent("purchaseCompleted");
      unlockPro(entitlement);
    } catch {
      setStatus("purchaseFailed");
    }
  }

  async function restorePurchases() {
    setStatus("restoring");
    try {
      const entitlement = await billing.restore();
      if (entitlement.tier !== "pro") return setStatus("nothingToRestore");
      unlockPro(entitlement);
    } catch {
      setStatus("restoreFailed");
    }
  }

  const isBusy = status === "purchasing" || status === "restoring";
  return { status, isBusy, purchaseProduct, restorePurchases };
}
