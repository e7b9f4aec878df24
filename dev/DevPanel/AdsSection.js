import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import { REFRESHES_PER_GRANT } from "~/lib/entitlement/tiers";
import { restartPoller } from "~/stores/polling";
import { useUsageStore } from "~/stores/usage";

import { useFakeAdsStore } from "../fakes/ads";
import ChoiceRow from "./controls/ChoiceRow";
import SliderRow from "./controls/SliderRow";

export default function AdsSection() {
  const ads = useFakeAdsStore();
  const refreshCount = useUsageStore((state) => state.sessionRefreshesLeft);

  return (
    <Section title="Ads">
      <SliderRow
        title="Refreshes left"
        min={0}
        max={REFRESHES_PER_GRANT}
        value={refreshCount}
        onChange={(value) =>
          useUsageStore.setState({ sessionRefreshesLeft: value })
        }
        onRelease={() => restartPoller("strikes")}
      />
      <ChoiceRow
        title="Rewarded ad"
        labels={{ show: "Show", fail: "Fail to load" }}
        value={ads.result}
        onChange={(result) => useFakeAdsStore.setState({ result })}
      />
      <SwitchRow
        title="Banner ad"
        isOn={ads.hasBanner}
        onChange={(hasBanner) => useFakeAdsStore.setState({ hasBanner })}
      />
    </Section>
  );
}
