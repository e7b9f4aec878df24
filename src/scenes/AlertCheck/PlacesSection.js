import Section from "~/components/Section";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import getAlertBlocker from "~/lib/alerts/getAlertBlocker";

import CheckRow from "./CheckRow";

function getRowProps(place, blocker) {
  if (!blocker) {
    return {
      severity: "none",
      description: t("alertCheck.placeActive", { radius: formatRadius(place) }),
    };
  }
  return {
    severity: blocker.severity,
    description: t(`places.blockers.${blocker.reason}`),
    // A fault has its button in the list of checks.
    fix: blocker.severity === "off" ? blocker.fix : null,
  };
}

export default function PlacesSection({ conditions }) {
  return (
    <Section title={t("alertCheck.placesTitle")}>
      {conditions.places.map((place) => (
        <CheckRow
          key={place.id}
          title={place.name}
          place={place}
          {...getRowProps(place, getAlertBlocker(place, conditions))}
        />
      ))}
    </Section>
  );
}
