import { useEffect } from "react";

import BackHeader from "~/components/BackHeader";
import Screen from "~/components/Screen";
import Section from "~/components/Section";
import useAlertConditions from "~/hooks/useAlertConditions";
import useOutdatedLocationTime from "~/hooks/useOutdatedLocationTime";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";
import getAlertChecks from "~/lib/alerts/getAlertChecks";
import { MINUTE_MS } from "~/lib/time/durations";
import { restartPoller } from "~/stores/polling";

import CheckRow from "./CheckRow";
import PlacesSection from "./PlacesSection";
import Summary from "./Summary";
import TestFooter from "./TestFooter";
import useTestAlert from "./useTestAlert";

export default function AlertCheck({ navigation }) {
  const nowMs = useServerNow(MINUTE_MS);
  const outdatedTimeMs = useOutdatedLocationTime(nowMs);
  const conditions = useAlertConditions();
  const testAlert = useTestAlert();
  const checks = getAlertChecks({
    ...conditions,
    isLocationOutdated: outdatedTimeMs !== null,
  });

  // The server's last answers can be minutes old.
  useEffect(() => {
    restartPoller("registration");
    restartPoller("proximity");
  }, []);

  return (
    <Screen
      header={
        <BackHeader title={t("alertCheck.title")} onBack={navigation.goBack} />
      }
      footer={<TestFooter testAlert={testAlert} />}
    >
      <Summary
        conditions={conditions}
        checks={checks}
        hasTestFailed={testAlert.hasFailed}
      />
      <Section title={t("alertCheck.checksTitle")}>
        {checks.map(({ name, reason, ...check }) => (
          <CheckRow
            key={name}
            title={t(`alertCheck.checks.${name}.title`)}
            description={t(`alertCheck.checks.${name}.${reason}`, {
              name: check.place?.name,
              time: outdatedTimeMs && formatPastTime(outdatedTimeMs, nowMs),
            })}
            {...check}
          />
        ))}
      </Section>
      <PlacesSection conditions={conditions} />
    </Screen>
  );
}
