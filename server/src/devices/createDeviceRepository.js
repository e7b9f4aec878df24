const DEVICE_COLUMNS = `
  device_key AS deviceKey, device_id AS deviceId, secret_hash AS secretHash,
  platform, push_token AS pushToken, is_token_rejected AS isTokenRejected,
  time_zone AS timeZone, locale, tier, alerts_on AS alertsOn,
  all_clear_on AS allClearOn, created_at_ms AS createdAtMs,
  last_active_ms AS lastActiveMs`;

function parseDeviceRow(row) {
  return {
    ...row,
    isTokenRejected: row.isTokenRejected === 1,
    alertsOn: row.alertsOn === 1,
    allClearOn: row.allClearOn === 1,
  };
}

export default function createDeviceRepository(database) {
  const selectById = database.prepare(
    `SELECT ${DEVICE_COLUMNS} FROM devices WHERE device_id = ?`,
  );
  const selectByPlace = database.prepare(`
    SELECT ${DEVICE_COLUMNS} FROM devices
    WHERE device_key = (SELECT device_key FROM places WHERE place_key = ?)`);
  const upsertDevice = database.prepare(`
    INSERT INTO devices (device_id, secret_hash, platform, push_token, time_zone,
      locale, tier, alerts_on, all_clear_on, created_at_ms, last_active_ms)
    VALUES (@deviceId, @secretHash, @platform, @pushToken, @timeZone,
      @locale, @tier, @alertsOn, @allClearOn, @nowMs, @nowMs)
    ON CONFLICT (device_id) DO UPDATE SET platform = @platform,
      push_token = @pushToken,
      is_token_rejected = coalesce(rejected_token = @pushToken, 0),
      time_zone = @timeZone, locale = @locale, tier = @tier, alerts_on = @alertsOn,
      all_clear_on = @allClearOn, last_active_ms = @nowMs
    RETURNING ${DEVICE_COLUMNS}`);
  const updateActivity = database.prepare(
    "UPDATE devices SET last_active_ms = ? WHERE device_key = ?",
  );
  const updateAccepted = database.prepare(`
    UPDATE devices SET rejected_token = NULL, is_token_rejected = 0
    WHERE push_token = ? AND is_token_rejected`);
  const updateRejected = database.prepare(`
    UPDATE devices SET rejected_token = push_token, is_token_rejected = 1
    WHERE push_token = ?`);
  const updateCleared = database.prepare(
    "UPDATE devices SET push_token = NULL, last_active_ms = ? WHERE push_token = ?",
  );
  const deleteByKey = database.prepare(
    "DELETE FROM devices WHERE device_key = ?",
  );
  const deleteInactive = database.prepare(`
    DELETE FROM devices INDEXED BY devices_without_token
    WHERE push_token IS NULL AND last_active_ms < ? LIMIT ?`);

  return {
    findDevice(deviceId) {
      const row = selectById.get(deviceId);
      return row ? parseDeviceRow(row) : null;
    },

    getDeviceOfPlace: (placeKey) => parseDeviceRow(selectByPlace.get(placeKey)),

    /** Creates or updates the device and returns it. An update keeps the stored secret hash. */
    saveDevice(device, nowMs) {
      const alertsOn = Number(device.alertsOn);
      const allClearOn = Number(device.allClearOn);
      return parseDeviceRow(
        upsertDevice.get({ ...device, alertsOn, allClearOn, nowMs }),
      );
    },

    saveActivity: (deviceKey, nowMs) => updateActivity.run(nowMs, deviceKey),
    markTokenAccepted: (token) => updateAccepted.run(token),
    markTokenRejected: (token) => updateRejected.run(token),
    clearToken: (token, nowMs) => updateCleared.run(nowMs, token),

    /** Deletes the device and, by cascade, its rows in every other table. */
    deleteDevice: (deviceKey) => deleteByKey.run(deviceKey),
    deleteExpired: (cutoffMs, limit) =>
      deleteInactive.run(cutoffMs, limit).changes,
  };
}
