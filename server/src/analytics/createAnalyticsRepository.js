export default function createAnalyticsRepository(database) {
  const upsertCount = database.prepare(`
    INSERT INTO analytics_counts (utc_date, name, event_count)
    VALUES (date(? / 1000, 'unixepoch'), ?, 1)
    ON CONFLICT DO UPDATE SET event_count = event_count + 1`);

  return {
    incrementCount: (name, nowMs) => upsertCount.run(nowMs, name),
  };
}
