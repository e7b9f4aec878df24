import { Router } from "express";
import createRateLimiter from "../http/createRateLimiter.js";
import HttpError from "../http/HttpError.js";
import { HOUR_MS, MINUTE_MS } from "../time/durations.js";
import { getSecretHash, verifySecret } from "./deviceSecret.js";
import { validatePlaces, validateRegistration } from "./deviceValidation.js";

const TEST_ALERT_LIMIT = 5;
const TEST_ALERT_WINDOW_MS = 10 * MINUTE_MS;

export default function createDevicesRouter({
  deviceService,
  pushService,
  alertLog,
  config,
}) {
  const limitRegistrations = createRateLimiter({
    subject: "new registrations",
    limit: config.registrationLimitPerHour,
    windowMs: HOUR_MS,
    skip: (request) => deviceService.findDevice(request.body.deviceId) !== null,
  });
  const limitTestAlerts = createRateLimiter({
    subject: "test alerts",
    limit: TEST_ALERT_LIMIT,
    windowMs: TEST_ALERT_WINDOW_MS,
    keyGenerator: (request) => request.params.deviceId,
  });

  function authenticateDevice(request, response, next) {
    const device = deviceService.findDevice(request.params.deviceId);
    if (!device) throw new HttpError(404, "deviceId is not registered");
    verifySecret(request, device);
    deviceService.recordContact(device);
    response.locals.device = device;
    next();
  }

  const router = Router();

  router.post("/devices", limitRegistrations, (request, response) => {
    const existingDevice = deviceService.findDevice(request.body.deviceId);
    if (existingDevice) verifySecret(request, existingDevice);
    validateRegistration(request.body);
    const device = deviceService.registerDevice(
      request.body,
      getSecretHash(request),
    );
    response
      .status(existingDevice ? 200 : 201)
      .json(deviceService.getDeviceStatus(device));
  });

  router.get("/devices/:deviceId", authenticateDevice, (request, response) => {
    response.json(deviceService.getDeviceStatus(response.locals.device));
  });

  router.delete("/devices/:deviceId", (request, response) => {
    const device = deviceService.findDevice(request.params.deviceId);
    if (device) {
      verifySecret(request, device);
      deviceService.deleteDevice(device);
    }
    response.status(204).end();
  });

  router.put(
    "/devices/:deviceId/places",
    authenticateDevice,
    (request, response) => {
      const { device } = response.locals;
      validatePlaces(request.body.places);
      deviceService.replacePlaces(device, request.body.places);
      response.json(deviceService.getDeviceStatus(device));
    },
  );

  router.get(
    "/devices/:deviceId/alerts",
    authenticateDevice,
    (request, response) => {
      const { deviceKey } = response.locals.device;
      response.json({ alerts: alertLog.getAlerts(deviceKey) });
    },
  );

  router.post(
    "/devices/:deviceId/test-alert",
    authenticateDevice,
    limitTestAlerts,
    async (request, response) => {
      const result = await pushService.sendTestPush(response.locals.device);
      response.json({ result });
    },
  );

  return router;
}
