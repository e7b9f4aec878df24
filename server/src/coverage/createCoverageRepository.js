export default function createCoverageRepository(database) {
  const selectLatest = database.prepare(`
    SELECT start_ms AS startMs, end_ms AS endMs FROM coverage_intervals
    WHERE start_ms <= ? ORDER BY start_ms DESC LIMIT 1`);
  const selectLatestEnd = database
    .prepare(
      "SELECT max(end_ms) FROM coverage_intervals WHERE end_ms - start_ms >= ?",
    )
    .pluck();
  const deleteOverlapping = database.prepare(`
    DELETE FROM coverage_intervals WHERE start_ms <= @endMs AND end_ms >= @startMs
    RETURNING start_ms AS startMs, end_ms AS endMs`);
  const insertInterval = database.prepare(
    "INSERT INTO coverage_intervals (start_ms, end_ms) VALUES (?, ?)",
  );
  const deleteBefore = database.prepare(
    "DELETE FROM coverage_intervals WHERE end_ms < ? LIMIT ?",
  );

  return {
    /** Returns the end of the latest interval of at least `minDurationMs`, or null. */
    findLatestEndMs: (minDurationMs) => selectLatestEnd.get(minDurationMs),

    /** Returns the last interval that starts at or before `timeMs`, or null. */
    findLatestInterval: (timeMs = Infinity) => selectLatest.get(timeMs) ?? null,

    /** Stores the union of `interval` and the intervals that it overlaps or touches. */
    mergeInterval(interval) {
      const intervals = [interval, ...deleteOverlapping.all(interval)];
      insertInterval.run(
        Math.min(...intervals.map(({ startMs }) => startMs)),
        Math.max(...intervals.map(({ endMs }) => endMs)),
      );
    },

    deleteExpired: (cutoffMs, limit) =>
      deleteBefore.run(cutoffMs, limit).changes,
  };
}
