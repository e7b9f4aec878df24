import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import Database from "better-sqlite3";
import Postgrator from "postgrator";
import { MINUTE_MS } from "../time/durations.js";
import startCheckpointer from "./startCheckpointer.js";

const MIGRATION_PATTERN = fileURLToPath(
  new URL("../../migrations/*.sql", import.meta.url),
);
// Waiting for another process's lock blocks the event loop, so the wait is short.
const BUSY_TIMEOUT_MS = 100;
// Only the writer can finish a checkpoint while writes never pause. It does so at this size.
const MAX_WAL_BYTES = 256 * 1024 * 1024;
const PAGE_BYTES = 4096;
const FAILURE_REPORT_DURATION_MS = MINUTE_MS;

async function applyMigrations(connection) {
  const postgrator = new Postgrator({
    driver: "sqlite3",
    migrationPattern: MIGRATION_PATTERN,
    execSqlScript: async (sql) => connection.exec(sql),
    async execQuery(sql) {
      const statement = connection.prepare(sql);
      if (statement.reader) return { rows: statement.all() };
      statement.run();
      return { rows: [] };
    },
  });
  connection.exec("BEGIN");
  await postgrator.migrate();
  connection.exec("COMMIT");
}

/** Opens the SQLite file at `path`, creating it if necessary, and migrates it. */
export default async function openDatabase({ path, clock, logger }) {
  mkdirSync(dirname(path), { recursive: true });
  const connection = new Database(path, { timeout: BUSY_TIMEOUT_MS });
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = NORMAL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("temp_store = MEMORY");
  connection.pragma(`wal_autocheckpoint = ${MAX_WAL_BYTES / PAGE_BYTES}`);
  connection.pragma(`journal_size_limit = ${MAX_WAL_BYTES}`);
  await applyMigrations(connection);

  const runInTransaction = connection.transaction((write) => write());
  let lastFailureMs = -Infinity;

  function handleCheckpointError({ message }) {
    lastFailureMs = clock.now();
    logger.error({ reason: message }, "Database checkpoint failed");
  }

  const checkpointer = connection.memory
    ? null
    : startCheckpointer(path, handleCheckpointError);

  return {
    prepare: (sql) => connection.prepare(sql),

    /** Runs the synchronous `write` atomically. Every write uses it, so that `getStatus` sees each failure. */
    runTransaction(write) {
      try {
        return runInTransaction.immediate(write);
      } catch (error) {
        if (error instanceof Database.SqliteError) lastFailureMs = clock.now();
        throw error;
      }
    },

    getStatus() {
      const failureAgeMs = clock.now() - lastFailureMs;
      return failureAgeMs < FAILURE_REPORT_DURATION_MS ? "failing" : "ok";
    },

    async close() {
      await checkpointer?.stop();
      connection.close();
    },
  };
}
