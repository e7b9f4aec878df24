// Copies the write-ahead log into the database file. A checkpoint waits for the
// disk, so on the main thread it would stall requests and alerts.
import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";

const CHECKPOINT_INTERVAL_MS = 500;

const connection = new Database(workerData.path, { fileMustExist: true });

const timer = setInterval(() => {
  try {
    connection.pragma("wal_checkpoint(PASSIVE)");
  } catch (error) {
    parentPort.postMessage({ message: error.message });
  }
}, CHECKPOINT_INTERVAL_MS);

parentPort.once("message", () => {
  clearInterval(timer);
  connection.close();
});
