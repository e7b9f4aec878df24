/** An error whose `status` and `detail` are sent to the client. */
export default class HttpError extends Error {
  name = "HttpError";

  constructor(status, detail) {
    super(detail);
    this.status = status;
  }
}
