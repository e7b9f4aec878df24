import { DAY_MS } from "../time/durations.js";
import formatTimestamp from "../time/formatTimestamp.js";
import { getRadiusKm, isAlertingEnabled } from "./placeRules.js";

// Retention is measured in months, so a poll need not write each time.
const ACTIVITY_RESOLUTION_MS = DAY_MS;

export default function createDeviceService({
  database,
  deviceRepository,
  placeRepository,
  zoneService,
  proximityService,
  pushService,
  streetContexts,
  coverage,
  clock,
  logger,
}) {
  function savePlaces(device, places) {
    const { deviceKey } = device;
    placeRepository.deletePlacesExcept(
      deviceKey,
      places.map(({ id }) => id),
    );
    places.forEach((place, sortIndex) => {
      const { locality } = streetContexts.getStreetContext(place);
      zoneService.defineZone({
        placeKey: placeRepository.savePlace({
          ...place,
          deviceKey,
          sortIndex,
          locality,
        }),
        lat: place.lat,
        lon: place.lon,
        radiusKm: getRadiusKm(place),
        isEnabled: isAlertingEnabled(place, places, device),
      });
    });
  }

  function getPlaceStatus({ placeKey, ...place }) {
    const zone = zoneService.getZone(placeKey);
    const proximity = proximityService.getProximity(zone);
    return {
      ...place,
      // A place uploaded while the gazetteer was building has no stored locality.
      locality:
        place.locality ?? streetContexts.getStreetContext(place).locality,
      alertState: zone.lastStrikeMs === null ? "quiet" : "active",
      lastStrikeAt: proximity.lastStrikeAt,
      proximity,
    };
  }

  return {
    findDevice: deviceRepository.findDevice,

    /** Creates or updates the device with its places, and returns the stored device. */
    registerDevice({ places, ...settings }, secretHash) {
      return database.runTransaction(() => {
        // After a reinstall, the token is still stored with the previous device id.
        deviceRepository.clearToken(settings.pushToken, clock.now());
        const device = deviceRepository.saveDevice(
          { ...settings, secretHash },
          clock.now(),
        );
        savePlaces(device, places);
        return device;
      });
    },

    replacePlaces(device, places) {
      database.runTransaction(() => savePlaces(device, places));
    },

    deleteDevice({ deviceKey }) {
      database.runTransaction(() => deviceRepository.deleteDevice(deviceKey));
    },

    /** Postpones the device's pruning. Never throws, so reads work while writes fail. */
    recordContact({ deviceKey, lastActiveMs }) {
      if (clock.now() - lastActiveMs < ACTIVITY_RESOLUTION_MS) return;
      try {
        database.runTransaction(() =>
          deviceRepository.saveActivity(deviceKey, clock.now()),
        );
      } catch (error) {
        logger.error({ err: error }, "Device contact was not recorded");
      }
    },

    /** Returns the API's DeviceStatus. */
    getDeviceStatus(device) {
      return {
        deviceId: device.deviceId,
        platform: device.platform,
        timeZone: device.timeZone,
        locale: device.locale,
        tier: device.tier,
        alertsOn: device.alertsOn,
        allClearOn: device.allClearOn,
        createdAt: formatTimestamp(device.createdAtMs),
        pushStatus: pushService.getPushStatus(device),
        feed: coverage.getFeedStatus(),
        places: placeRepository
          .findPlaces(device.deviceKey)
          .map(getPlaceStatus),
      };
    },
  };
}
