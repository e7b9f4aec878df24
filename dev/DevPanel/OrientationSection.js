import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";

import { useFakeOrientationStore } from "../fakes/orientation";
import SliderRow from "./controls/SliderRow";

const HIGHEST_ACCURACY = 3;

const updateOrientation = useFakeOrientationStore.setState;

export default function OrientationSection() {
  const orientation = useFakeOrientationStore();

  return (
    <Section title="Compass">
      <SliderRow
        title="Heading"
        suffix="°"
        min={0}
        max={359}
        value={orientation.headingDeg}
        onChange={(headingDeg) => updateOrientation({ headingDeg })}
      />
      <SliderRow
        title="Camera tilt"
        suffix="°"
        min={-90}
        max={90}
        value={orientation.elevationDeg}
        onChange={(elevationDeg) => updateOrientation({ elevationDeg })}
      />
      <SwitchRow
        title="Heading sensor"
        isOn={orientation.hasSensor}
        onChange={(hasSensor) => updateOrientation({ hasSensor })}
      />
      <SwitchRow
        title="Calibrated"
        isOn={orientation.accuracy === HIGHEST_ACCURACY}
        onChange={(isOn) =>
          updateOrientation({ accuracy: isOn ? HIGHEST_ACCURACY : 0 })
        }
      />
      <SwitchRow
        title="True north"
        isOn={orientation.hasTrueNorth}
        onChange={(hasTrueNorth) => updateOrientation({ hasTrueNorth })}
      />
    </Section>
  );
}
