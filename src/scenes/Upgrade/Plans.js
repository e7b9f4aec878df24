import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import { t } from "~/i18n";
import getYearlySavingPercent from "~/lib/entitlement/getYearlySavingPercent";

import PlanCard from "./PlanCard";

const PERIODS = ["yearly", "monthly"];
const LOADING_PLANS = PERIODS.map((period) => ({ period }));

function sortProducts(products) {
  return [...products].sort(
    (a, b) => PERIODS.indexOf(a.period) - PERIODS.indexOf(b.period),
  );
}

function getButtonLabel({ isLoading, status, period }) {
  if (isLoading) return t("upgrade.plans.loading");
  if (status === "purchasing") return t("upgrade.purchasing");
  return t(`upgrade.plans.${period}.subscribe`);
}

/** The plan choice and its button. `products` is undefined while it loads. */
export default function Plans({ products, status, isBusy, onPurchase }) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isLoading = !products;
  const plans = isLoading ? LOADING_PLANS : sortProducts(products);
  const savingPercent = getYearlySavingPercent(products ?? []);
  const selectedPlan = plans[selectedIndex] ?? plans[0];

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t("upgrade.plans.label")}
        style={styles.plans}
      >
        {plans.map((plan, index) => (
          <PlanCard
            key={plan.period}
            period={plan.period}
            displayPrice={plan.displayPrice}
            savingPercent={plan.period === "yearly" ? savingPercent : 0}
            isSelected={!isLoading && plan === selectedPlan}
            disabled={isLoading || isBusy}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <Button
        label={getButtonLabel({
          isLoading,
          status,
          period: selectedPlan.period,
        })}
        isLoading={isLoading || status === "purchasing"}
        disabled={isBusy}
        onPress={() => onPurchase(selectedPlan.productId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 12,
    marginVertical: 12,
  },
});
