import Database from "better-sqlite3";
import { SCHEMA_VERSION } from "./schemaVersion.js";

/** Opens the gazetteer file read-only. Throws when it is corrupt or has another schema version. */
export default function openGazetteerDatabase(path) {
  const database = new Database(path, { readonly: true });
  try {
    const version = database.pragma("user_version", { simple: true });
    if (version !== SCHEMA_VERSION) {
      throw new Error(
        `${path} has schema version ${version}, expected ${SCHEMA_VERSION}`,
      );
    }
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}
