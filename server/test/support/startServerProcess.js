import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

import { onTestFinished } from "vitest";

import createHttpClient from "./createHttpClient.js";
import waitUntil from "./waitUntil.js";

const PRODUCTION_ENTRY_URL = new URL("../../src/index.js", import.meta.url);

/** Runs the server in a child process that ends with the current test. */
export default async function startServerProcess(
  env,
  entryUrl = PRODUCTION_ENTRY_URL,
) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "close").then(([code, signal]) => ({
    code,
    signal,
  }));

  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(() => sendSignal("SIGKILL"));

  const logLines = [];
  createInterface(child.stdout).on("line", (line) => logLines.push(line));
  const listeningLine = await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`Server exited during start-up:\n${logLines.join("\n")}`);
    }
    return logLines.find((line) => line.includes("Server listening"));
  });
  const { port } = JSON.parse(listeningLine);

  return { ...createHttpClient(port), port, logLines, exit, sendSignal };
}
