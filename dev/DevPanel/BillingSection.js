import Section from "~/components/Section";
import { applyCachedEntitlement, applyEntitlement } from "~/stores/entitlement";

import fakeBilling, { useFakeBillingStore } from "../fakes/billing";
import ChoiceRow from "./controls/ChoiceRow";

const SWITCHES = [
  { name: "tier", title: "Tier", labels: { free: "Free", pro: "Pro" } },
  {
    name: "products",
    title: "Products",
    labels: {
      available: "On sale",
      none: "None",
      failed: "Fail",
      pending: "Stall",
    },
  },
  {
    name: "purchaseResult",
    title: "Purchase",
    labels: {
      success: "Succeed",
      cancelled: "Cancel",
      failed: "Fail",
      pending: "Stall",
    },
  },
  {
    name: "verification",
    title: "Verification and restore",
    labels: { ok: "Succeed", failed: "Fail", pending: "Stall" },
  },
];

/** Verifies at once; the app would wait for its next return to the foreground. */
function updateBilling(changes) {
  useFakeBillingStore.setState(changes);
  fakeBilling.getEntitlement().then(applyEntitlement, applyCachedEntitlement);
}

export default function BillingSection() {
  const billing = useFakeBillingStore();

  return (
    <Section title="Billing">
      {SWITCHES.map(({ name, title, labels }) => (
        <ChoiceRow
          key={name}
          title={title}
          labels={labels}
          value={billing[name]}
          onChange={(value) => updateBilling({ [name]: value })}
        />
      ))}
    </Section>
  );
}
