import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";

const REQUIRED_FIELDS = [
  "project_id",
  "client_email",
  "private_key",
  "token_uri",
];

function readJsonFile(filePath) {
  const text = readFileSync(filePath, "utf8");
  try {
    return JSON.parse(text);
  } catch {
    // The message of a SyntaxError quotes the text, which holds a private key.
    throw new Error(`FCM service account file ${filePath} is not valid JSON`);
  }
}

/** Reads and validates a Google service account key file. */
export default function readServiceAccount(filePath) {
  const account = readJsonFile(filePath);
  const missingFields = REQUIRED_FIELDS.filter((field) => !account?.[field]);
  if (missingFields.length > 0) {
    throw new Error(
      `FCM service account file ${filePath} lacks ${missingFields.join(", ")}`,
    );
  }
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: createPrivateKey(account.private_key),
    tokenUrl: account.token_uri,
  };
}
