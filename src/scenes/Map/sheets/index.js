import StrikeKeySheet from "~/components/StrikeKeySheet";

import FiltersSheet from "./FiltersSheet";
import FindSheet from "./FindSheet";
import LayersSheet from "./LayersSheet";
import ReferencePointSheet from "./ReferencePointSheet";
import SpriteCandidatesSheet from "./SpriteCandidatesSheet";
import StrikeDetailSheet from "./StrikeDetailSheet";
import TrendSheet from "./TrendSheet";

const SHEETS = {
  filters: FiltersSheet,
  find: FindSheet,
  key: StrikeKeySheet,
  layers: LayersSheet,
  reference: ReferencePointSheet,
  sprites: SpriteCandidatesSheet,
  strike: StrikeDetailSheet,
  trend: TrendSheet,
};

export default function MapSheet({ name, ...props }) {
  const NamedSheet = SHEETS[name];
  return <NamedSheet {...props} />;
}
