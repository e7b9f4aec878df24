/**
 * In the phone's axes: x to the right edge, y to the top edge, z out of the
 * screen. Only the direction is meaningful.
 *
 * @typedef {{x: number, y: number, z: number}} Vector
 */

/**
 * The direction of the phone's top edge, in degrees clockwise from north.
 *
 * @typedef {object} Heading
 * @property {number} magHeading
 * @property {number} trueHeading Exactly -1 when it is unknown. Other negative
 *   values are valid.
 * @property {0 | 1 | 2 | 3} accuracy 3 is fully calibrated.
 */

/**
 * The latest value of each sensor that has reported.
 *
 * @typedef {object} SensorReadings
 * @property {Heading} [heading] Stays absent without location permission.
 * @property {Vector} [gravity] Points toward the ground.
 * @property {Vector} [magneticField]
 */

/**
 * @typedef {object} OrientationService
 * @property {(handler: (readings: SensorReadings | null) => void) => import("../contracts").Unsubscribe} watchReadings
 *   Reports null when the phone has no working heading sensor.
 */

export {};
