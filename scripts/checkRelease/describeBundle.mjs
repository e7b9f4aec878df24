import { decode } from "@jridgewell/sourcemap-codec";

const LISTED_PACKAGE_COUNT = 15;

function getPackageName(sourcePath) {
  const match = sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/);
  return match?.[1] ?? "(app)";
}

/** Attributes the span from each mapping to the next to that mapping's package. */
function getPackageSizes({ sources, mappings }) {
  const packageNames = sources.map(getPackageName);
  const sizes = new Map();
  for (const segments of decode(mappings)) {
    segments.slice(0, -1).forEach(([column, sourceIndex], index) => {
      const name = packageNames[sourceIndex] ?? "(unmapped)";
      const [nextColumn] = segments[index + 1];
      sizes.set(name, (sizes.get(name) ?? 0) + nextColumn - column);
    });
  }
  return [...sizes].sort(([, first], [, second]) => second - first);
}

function formatRow(label, byteCount) {
  return `${Math.round(byteCount / 1000)} kB  `.padStart(10) + label;
}

/** Returns the lines of a size report. Package sizes exclude Hermes's string table. */
export default function describeBundle({ bundleBytes, assetBytes, sourceMap }) {
  const largestPackages = getPackageSizes(sourceMap).slice(
    0,
    LISTED_PACKAGE_COUNT,
  );
  return [
    formatRow("assets", assetBytes),
    formatRow(`bundle of ${sourceMap.sources.length} modules`, bundleBytes),
    ...largestPackages.map(([name, byteCount]) =>
      formatRow(`  ${name}`, byteCount),
    ),
  ];
}
