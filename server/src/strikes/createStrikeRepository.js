import { getGridCellId, getGridCellIdsNear } from "../geo/grid.js";
import { MINUTE_MS } from "../time/durations.js";
import createStoredStrike from "./createStoredStrike.js";

// Midnight in every time zone is a multiple of 15 minutes, so a bucket lies in
// one calendar day. Stored rows depend on this value.
const TIME_BUCKET_MS = 15 * MINUTE_MS;

const STRIKE_COLUMNS =
  "id, time_ms, lat, lon, type, polarity, peak_current_ka, source";

// The last line is isInCircle of geo/circle.js.
const IN_CIRCLE_AND_PERIOD = `
  grid_cell_id = @gridCellId
  AND time_bucket BETWEEN @firstBucket AND @lastBucket
  AND time_ms BETWEEN @startMs AND @endMs
  AND @x * x + @y * y + @z * z >= @minCosine`;

function getTimeBucket(timeMs) {
  return Math.floor(timeMs / TIME_BUCKET_MS);
}

// Strikes are read as arrays, which the driver returns faster than objects.
function parseStrikeRow([
  sequence,
  id,
  timeMs,
  lat,
  lon,
  type,
  polarity,
  peakCurrentKA,
  source,
]) {
  return createStoredStrike(
    { id, timeMs, lat, lon, type, polarity, peakCurrentKA, source },
    sequence,
  );
}

function queryEachCell(statement, circle, { startMs, endMs }) {
  const parameters = {
    ...circle,
    startMs,
    endMs,
    firstBucket: getTimeBucket(startMs),
    lastBucket: getTimeBucket(endMs),
  };
  return getGridCellIdsNear(circle, circle.radiusKm).flatMap((gridCellId) =>
    statement.all({ ...parameters, gridCellId }),
  );
}

export default function createStrikeRepository(database) {
  const insertStrike = database.prepare(`
    INSERT INTO strikes (${STRIKE_COLUMNS}, x, y, z, grid_cell_id, time_bucket)
    VALUES (@id, @timeMs, @lat, @lon, @type, @polarity, @peakCurrentKA,
      @source, @x, @y, @z, ?, ?)`);
  const selectExists = database
    .prepare("SELECT 1 FROM strikes WHERE time_ms = ? AND id = ?")
    .pluck();
  const prepareSelect = (condition) =>
    database
      .prepare(
        `SELECT ingest_sequence, ${STRIKE_COLUMNS} FROM strikes WHERE ${condition}`,
      )
      .raw();
  const selectSince = prepareSelect("time_ms >= ? ORDER BY time_ms");
  // The unary plus keeps the planner off the time index.
  const selectIngested = prepareSelect(
    "ingest_sequence BETWEEN ? AND ? AND +time_ms >= ?",
  );
  const selectLastSequence = database
    .prepare("SELECT coalesce(max(ingest_sequence), 0) FROM strikes")
    .pluck();
  const selectBySequences = prepareSelect(
    "ingest_sequence IN (SELECT value FROM json_each(?)) ORDER BY time_ms",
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
        // Polls overlap, so most strikes are duplicates; a lookup is the cheapest test.
        if (selectExists.get(strike.timeMs, strike.id)) continue;
        const storedStrike = createStoredStrike(strike, 0);
        storedStrike.sequence = insertStrike.run(
          storedStrike,
          getGridCellId(strike),
          getTimeBucket(strike.timeMs),
        ).lastInsertRowid;
        storedStrikes.push(storedStrike);
      }
      return storedStrikes;
    },

    *iterateSince(sinceMs) {
      for (const row of selectSince.iterate(sinceMs)) {
        yield parseStrikeRow(row);
      }
    },

    findIngested({ firstSequence, lastSequence }, sinceMs) {
      return selectIngested
        .all(firstSequence, lastSequence, sinceMs)
        .map(parseStrikeRow);
    },

    getLastSequence: () => selectLastSequence.get(),

    /** Returns the strikes with these ingest `sequences`, oldest first. */
    findBySequences(sequences) {
      return selectBySequences
        .all(JSON.stringify(sequences))
        .map(parseStrikeRow);
    },

    /** Returns `{ startMs, endMs, count, peakKA }` for each grid cell and time bucket with strikes. */
    findSummaries: (circle, period) =>
      queryEachCell(selectSummaries, circle, period),

    /** Returns `{ sequence, timeMs }` for each strike, in no particular order. */
    findKeys: (circle, period) => queryEachCell(selectKeys, circle, period),

    deleteExpired: (cutoffMs, limit) =>
      deleteBefore.run(cutoffMs, limit).changes,
  };
}
