import useTierLimits from "~/hooks/useTierLimits";
import { useServices } from "~/services/ServicesContext";
import { useSettingsStore } from "~/stores/settings";

export default function AdBanner() {
  const { ads } = useServices();
  const { hasAds } = useTierLimits();
  const hasConsent = useSettingsStore((state) => state.adsConsent);
  return hasAds ? <ads.Banner hasConsent={hasConsent} /> : null;
}
