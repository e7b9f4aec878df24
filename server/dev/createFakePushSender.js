const INVALID_TOKEN_PREFIX = "rejected";

/** A push sender for both platforms that records messages in memory. */
export default function createFakePushSender({ clock }) {
  const pushes = [];

  return {
    platforms: ["ios", "android"],

    async sendPush(message) {
      if (message.token.startsWith(INVALID_TOKEN_PREFIX)) {
        return { status: "invalidToken", reason: "Simulated invalid token" };
      }
      const sentAt = new Date(clock.now()).toISOString();
      pushes.push({ ...message, id: pushes.length + 1, sentAt });
      return { status: "sent" };
    },

    /** Returns the pushes sent to `token`, or all of them without one. */
    getPushes(token) {
      return pushes.filter((push) => !token || push.token === token);
    },

    close() {},
  };
}
