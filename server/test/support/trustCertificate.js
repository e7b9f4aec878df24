import { readFileSync } from "node:fs";
import http2 from "node:http2";

import { onTestFinished, vi } from "vitest";

const { connect } = http2;

/**
 * Makes this process's HTTP/2 clients trust `certificateFile` for the current
 * test. NODE_EXTRA_CA_CERTS cannot, because it is read only at process start.
 */
export default function trustCertificate(certificateFile) {
  const ca = readFileSync(certificateFile);
  const spy = vi
    .spyOn(http2, "connect")
    .mockImplementation((url, options) => connect(url, { ...options, ca }));
  onTestFinished(() => spy.mockRestore());
}
