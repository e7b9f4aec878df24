import Banner from "~/components/Banner";
import useDebouncedValue from "~/hooks/useDebouncedValue";
import { t } from "~/i18n";
import { SECOND_MS } from "~/lib/time/durations";

// A compass that is starting briefly reports low accuracy and no true north.
const DEBOUNCE_MS = SECOND_MS;

/** Says why the needle may be wrong. `pose` may be null. */
export default function CompassBanners({ pose }) {
  const { isAccuracyLow = false, isTrueNorth = true } = pose ?? {};
  const hasAccuracyBanner = useDebouncedValue(isAccuracyLow, DEBOUNCE_MS);
  const hasMagneticBanner = useDebouncedValue(!isTrueNorth, DEBOUNCE_MS);

  return (
    <>
      {hasAccuracyBanner && (
        <Banner icon="infinity" message={t("cameraAim.compass.lowAccuracy")} />
      )}
      {hasMagneticBanner && (
        <Banner icon="magnet" message={t("cameraAim.compass.magnetic")} />
      )}
    </>
  );
}
