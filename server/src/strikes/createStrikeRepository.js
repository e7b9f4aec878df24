import { getCircleBbox } from "../geo/bbox.js";
import { getUnitVector } from "../geo/circle.js";
import { getGridCellId, getGridCellIds } from "../geo/grid.js";
import { MINUTE_MS } from "../time/durations.js";

// Midnight in every time zone is a multiple of 15 minutes, so a bucket lies in
// one calendar day. Stored rows depend on this value.
const TIME_BUCKET_MS = 15 * MINUTE_MS;

const STRIKE_COLUMNS = `
  ingest_sequence AS sequence, id, time_ms AS timeMs, lat, lon, type, polarity,
  peak_current_ka AS peakCurrentKA, source`;

// The last line is isInCircle of geo/circle.js.
const IN_CIRCLE_AND_PERIOD = `
  grid_cell_id = @gridCellId
  AND time_bucket BETWEEN @firstBucket AND @lastBucket
  AND time_ms BETWEEN @startMs AND @endMs
  AND @x * x + @y * y + @z * z >= @minCosine`;

function getTimeBucket(timeMs) {
  return Math.floor(timeMs / TIME_BUCKET_MS);
}

/** A stored strike also has its ingest sequence and its unit vector. */
function createStoredStrike(strike, sequence) {
  const { id, timeMs, lat, lon, type, polarity, peakCurrentKA, source } =
    strike;
  const { x, y, z } = getUnitVector(strike);
  return {
    sequence,
    id,
    timeMs,
    lat,
    lon,
    type,
    polarity,
    peakCurrentKA,
    source,
    x,
    y,
    z,
  };
}

function queryEachCell(statement, circle, { startMs, endMs }) {
  const parameters = {
    ...circle,
    startMs,
    endMs,
    firstBucket: getTimeBucket(startMs),
    lastBucket: getTimeBucket(endMs),
  };
  return getGridCellIds(getCircleBbox(circle, circle.radiusKm)).flatMap(
    (gridCellId) => statement.all({ ...parameters, gridCellId }),
  );
}

export default function createStrikeRepository(database) {
  const insertStrike = database.prepare(`
    INSERT INTO strikes (id, time_ms, lat, lon, type, polarity, peak_current_ka,
      source, x, y, z, grid_cell_id, time_bucket)
    VALUES (@id, @timeMs, @lat, @lon, @type, @polarity, @peakCurrentKA,
      @source, @x, @y, @z, ?, ?)
    ON CONFLICT DO NOTHING`);
  const selectSince = database.prepare(
    `SELECT ${STRIKE_COLUMNS} FROM strikes WHERE time_ms >= ? ORDER BY time_ms`,
  );
  const selectBySequence = database.prepare(
    `SELECT ${STRIKE_COLUMNS} FROM strikes WHERE ingest_sequence = ?`,
  );
  const selectSummaries = database.prepare(`
    SELECT min(time_ms) AS startMs, max(time_ms) AS endMs, count(*) AS count,
      max(peak_current_ka) AS peakKA
    FROM strikes WHERE ${IN_CIRCLE_AND_PERIOD} GROUP BY time_bucket`);
  const selectKeys = database.prepare(`
    SELECT ingest_sequence AS sequence, time_ms AS timeMs
    FROM strikes WHERE ${IN_CIRCLE_AND_PERIOD}`);
  const deleteBefore = database.prepare(
    "DELETE FROM strikes WHERE time_ms < ? LIMIT ?",
  );

  return {
    /** Inserts `strikes`, and returns those that are not duplicates as stored strikes. */
    insertStrikes(strikes) {
      const storedStrikes = [];
      for (const strike of strikes) {
        const storedStrike = createStoredStrike(strike, 0);
        const { changes, lastInsertRowid } = insertStrike.run(
          storedStrike,
          getGridCellId(strike),
          getTimeBucket(strike.timeMs),
        );
        storedStrike.sequence = lastInsertRowid;
        if (changes > 0) storedStrikes.push(storedStrike);
      }
      return storedStrikes;
    },

    *iterateSince(sinceMs) {
      for (const row of selectSince.iterate(sinceMs)) {
        yield createStoredStrike(row, row.sequence);
      }
    },

    getStrike: (sequence) => selectBySequence.get(sequence),

    /** Returns `{ startMs, endMs, count, peakKA }` for each grid cell and time bucket with strikes. */
    findSummaries: (circle, period) =>
      queryEachCell(selectSummaries, circle, period),

    /** Returns `{ sequence, timeMs }` for each strike, in no particular order. */
    findKeys: (circle, period) => queryEachCell(selectKeys, circle, period),

    deleteExpired: (cutoffMs, limit) =>
      deleteBefore.run(cutoffMs, limit).changes,
  };
}
