import { useState } from "react";

import ListRow from "~/components/ListRow";
import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import { t } from "~/i18n";
import { updateSettings, useSettingsStore } from "~/stores/settings";

import DeleteDataDialog from "./DeleteDataDialog";

export default function PrivacySection() {
  const hasAdsConsent = useSettingsStore((state) => state.adsConsent);
  const isAnalyticsOn = useSettingsStore((state) => state.analyticsOn);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Section title={t("settings.privacy.title")}>
        <SwitchRow
          icon="advertisements"
          title={t("settings.privacy.ads")}
          isOn={hasAdsConsent}
          onChange={(adsConsent) => updateSettings({ adsConsent })}
        />
        <SwitchRow
          icon="chart-line"
          title={t("settings.privacy.analytics")}
          description={t("settings.privacy.analyticsDescription")}
          isOn={isAnalyticsOn}
          onChange={(analyticsOn) => updateSettings({ analyticsOn })}
        />
        <ListRow
          icon="trash-can-outline"
          color="error"
          title={t("settings.deletion.action")}
          onPress={() => setIsDialogOpen(true)}
        />
      </Section>
      {isDialogOpen && (
        <DeleteDataDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
