/** Stored as the file's `user_version`. Increment it when the schema or the tokens change. */
export const SCHEMA_VERSION = 1;
