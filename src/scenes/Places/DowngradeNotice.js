import Banner from "~/components/Banner";
import { t } from "~/i18n";
import {
  dismissDowngradeNotice,
  useEntitlementStore,
} from "~/stores/entitlement";

export default function DowngradeNotice({ isOverLimit }) {
  const hasNotice = useEntitlementStore((state) => state.hasDowngradeNotice);
  if (!hasNotice) return null;

  return (
    <Banner
      icon="information-outline"
      message={t(
        isOverLimit
          ? "places.downgrade.overLimit"
          : "places.downgrade.withinLimit",
      )}
      onDismiss={dismissDowngradeNotice}
    />
  );
}
