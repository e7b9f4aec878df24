import { watchHeadingAsync } from "expo-location";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";

const UPDATE_INTERVAL_MS = 50;

function watchSensor(sensor, listener) {
  sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
  return sensor.addListener(listener);
}

function watchDeviceMotion(onGravity) {
  return watchSensor(DeviceMotion, ({ accelerationIncludingGravity }) => {
    // Android's first events can lack the vector.
    if (accelerationIncludingGravity) onGravity(accelerationIncludingGravity);
  });
}

/**
 * Android has no DeviceMotion without a gyroscope. Its accelerometer vector
 * points away from the ground.
 */
function watchAccelerometer(onGravity) {
  return watchSensor(Accelerometer, ({ x, y, z }) =>
    onGravity({ x: -x, y: -y, z: -z }),
  );
}

function watchReadings(handler) {
  const subscriptions = [];
  let readings = {};
  let isStopped = false;

  function stopSensors() {
    isStopped = true;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  function reportReadings(changes) {
    readings = { ...readings, ...changes };
    if (!isStopped) handler(readings);
  }

  function reportFailure() {
    if (!isStopped) handler(null);
    stopSensors();
  }

  async function startHeadingWatch() {
    try {
      const subscription = await watchHeadingAsync(
        (heading) => reportReadings({ heading }),
        reportFailure,
      );
      subscriptions.push(subscription);
      if (isStopped) stopSensors();
    } catch {
      // iOS rejects without location permission, which the vectors do not need.
    }
  }

  async function startSensors() {
    const [hasMagnetometer, hasDeviceMotion] = await Promise.all([
      Magnetometer.isAvailableAsync(),
      DeviceMotion.isAvailableAsync(),
    ]);
    if (isStopped) return;
    if (!hasMagnetometer) return reportFailure();

    const watchGravity = hasDeviceMotion
      ? watchDeviceMotion
      : watchAccelerometer;
    subscriptions.push(
      watchGravity((gravity) => reportReadings({ gravity })),
      watchSensor(Magnetometer, (magneticField) =>
        reportReadings({ magneticField }),
      ),
    );
    await startHeadingWatch();
  }

  startSensors().catch(reportFailure);
  return stopSensors;
}

/** @type {import("./contract").OrientationService} */
export default { watchReadings };
