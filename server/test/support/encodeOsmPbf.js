import { deflateSync } from "node:zlib";
import Pbf from "pbf";

// The field numbers are those of OSM's fileformat.proto and osmformat.proto.

const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return Buffer.from(pbf.finish());
}

function encodeBlock(type, data) {
  const blob = encodeMessage((pbf) =>
    pbf.writeBytesField(3, deflateSync(data)),
  );
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function getDeltas(ids) {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

const ELEMENT_FORMATS = {
  node: {
    groupField: 1,
    writeGeometry(pbf, { lat, lon }) {
      pbf.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
      pbf.writeSVarintField(9, Math.round(lon * UNITS_PER_DEGREE));
    },
  },
  way: {
    groupField: 3,
    writeGeometry(pbf, { nodeIds }) {
      pbf.writePackedSVarint(8, getDeltas(nodeIds));
    },
  },
  relation: {
    groupField: 4,
    writeGeometry(pbf, { wayIds }) {
      pbf.writePackedVarint(8, Array(wayIds.length).fill(0));
      pbf.writePackedSVarint(9, getDeltas(wayIds));
      pbf.writePackedVarint(10, Array(wayIds.length).fill(WAY_MEMBER_TYPE));
    },
  },
};

function encodeGroup(element, getStringIndex) {
  const { type, id, tags = {} } = element;
  const { groupField, writeGeometry } = ELEMENT_FORMATS[type];
  const message = encodeMessage((pbf) => {
    if (type === "node") pbf.writeSVarintField(1, id);
    else pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    pbf.writePackedVarint(3, Object.values(tags).map(getStringIndex));
    writeGeometry(pbf, element);
  });
  return encodeMessage((pbf) => pbf.writeBytesField(groupField, message));
}

/** Returns an OSM PBF file that holds `elements` in one data block. */
export default function encodeOsmPbf(elements) {
  const strings = [""];
  const getStringIndex = (text) => strings.push(text) - 1;
  const groups = elements.map((element) =>
    encodeGroup(element, getStringIndex),
  );
  const stringTable = encodeMessage((pbf) =>
    strings.forEach((text) => pbf.writeStringField(1, text)),
  );
  const header = encodeMessage((pbf) =>
    pbf.writeStringField(4, "OsmSchema-V0.6"),
  );
  const data = encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    groups.forEach((group) => pbf.writeBytesField(2, group));
  });
  return Buffer.concat([
    encodeBlock("OSMHeader", header),
    encodeBlock("OSMData", data),
  ]);
}
