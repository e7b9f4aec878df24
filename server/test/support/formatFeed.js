function getSignedCurrentKA({ polarity, peakCurrentKA }) {
  return polarity === "pos" ? peakCurrentKA : -peakCurrentKA;
}

function getCloudIndicator({ type }) {
  return type === "cloud" ? 1 : 0;
}

function formatUalfRecord(strike) {
  const isoTime = new Date(strike.timeMs).toISOString();
  return [
    0,
    ...isoTime.slice(0, 19).split(/\D/),
    (strike.timeMs % 1000) * 1e6,
    strike.lat.toFixed(4),
    strike.lon.toFixed(4),
    getSignedCurrentKA(strike),
    "0 4 4 0.00 0.40 0.40 1.00 0.0 0.0 0.0",
    getCloudIndicator(strike),
    "1 0 1\n",
  ].join(" ");
}

export function formatUalf(strikes) {
  return strikes.map(formatUalfRecord).join("");
}

function formatJson(strikes) {
  return JSON.stringify(
    strikes.map(({ timeMs, ...fields }) => ({
      ...fields,
      time: new Date(timeMs),
    })),
  );
}

export function formatWfsMember({ positionList, valueList, fieldNames }) {
  const fields = fieldNames.map((name) => `<swe:field name="${name}"/>`);
  return `<wfs:member><gmlcov:MultiPointCoverage>
    <gml:domainSet><gmlcov:SimpleMultiPoint srsDimension="3">
      <gmlcov:positions>${positionList}</gmlcov:positions>
    </gmlcov:SimpleMultiPoint></gml:domainSet>
    <gml:rangeSet><gml:DataBlock>
      <gml:doubleOrNilReasonTupleList>${valueList}</gml:doubleOrNilReasonTupleList>
    </gml:DataBlock></gml:rangeSet>
    <gmlcov:rangeType><swe:DataRecord>${fields.join("")}</swe:DataRecord></gmlcov:rangeType>
  </gmlcov:MultiPointCoverage></wfs:member>`;
}

export function formatWfsCollection(members, numberReturned = members.length) {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <wfs:FeatureCollection numberReturned="${numberReturned}"
      xmlns:wfs="http://www.opengis.net/wfs/2.0"
      xmlns:gml="http://www.opengis.net/gml/3.2"
      xmlns:gmlcov="http://www.opengis.net/gmlcov/1.0"
      xmlns:swe="http://www.opengis.net/swe/2.0">
      ${members.join("")}
    </wfs:FeatureCollection>`;
}

function formatWfs(strikes) {
  const formatList = (formatTuple) => strikes.map(formatTuple).join("\n");
  const member = formatWfsMember({
    positionList: formatList(
      ({ lat, lon, timeMs }) => `${lat} ${lon} ${timeMs / 1000}`,
    ),
    valueList: formatList(
      (strike) => `${getSignedCurrentKA(strike)} ${getCloudIndicator(strike)}`,
    ),
    fieldNames: ["peak_current", "cloud_indicator"],
  });
  return formatWfsCollection(strikes.length > 0 ? [member] : []);
}

const FORMATTER_BY_FORMAT = {
  json: formatJson,
  ualf: formatUalf,
  wfs: formatWfs,
};

/** Returns the response body that a feed of `format` gives for `strikes`. */
export default function formatFeed(format, strikes) {
  return FORMATTER_BY_FORMAT[format](strikes);
}
