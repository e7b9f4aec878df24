/**
 * Everything that touches the phone or a vendor. An entry point passes one
 * `Services` object to `<App>`.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {import("react").ComponentType} Map See `map/` for its props.
 * @property {PushService} push
 * @property {LocationService} location
 * @property {import("./orientation/contract").OrientationService} orientation
 * @property {Billing} billing
 * @property {AdService} ads
 * @property {SecretStore} secrets
 * @property {Connectivity} connectivity
 * @property {SystemService} system
 * @property {WidgetService} widgets
 */

/**
 * "undetermined" means that the system prompt can still be shown; "blocked"
 * means that only system settings can grant the permission.
 *
 * @typedef {"granted" | "undetermined" | "blocked"} PermissionStatus
 * @typedef {() => void} Unsubscribe
 * @typedef {(target: {placeId?: string}) => void} OpenHandler
 */

/**
 * @typedef {object} PushService
 * @property {"ios" | "android"} platform The gateway that the token belongs to.
 * @property {() => Promise<{status: PermissionStatus}>} getPermission
 * @property {() => Promise<{status: PermissionStatus}>} requestPermission
 * @property {() => Promise<string>} register Resolves to the device push token.
 *   It can reject or stay pending, so nothing on screen waits for it.
 * @property {(handler: (token: string) => void) => Unsubscribe} onTokenChange
 * @property {(handler: () => void) => Unsubscribe} onReceive A push arrived in
 *   the foreground.
 * @property {(handler: OpenHandler) => Unsubscribe} onOpen Reports each tap
 *   once, including the tap that launched the app.
 */

/**
 * @typedef {{status: PermissionStatus, isPrecise: boolean}} LocationPermission
 *
 * @typedef {object} LocationService
 * @property {() => Promise<LocationPermission>} getPermission
 * @property {() => Promise<LocationPermission>} requestPermission
 * @property {(handler: (position: {lat: number, lon: number} | null) => void) => Unsubscribe} watchPosition
 *   Reports null when the phone can no longer determine its position.
 */

/**
 * @typedef {object} Entitlement
 * @property {"free" | "pro"} tier
 * @property {string | null} productId
 * @property {string | null} expiresAt
 * @property {string} lastVerifiedAt
 *
 * @typedef {object} Product
 * @property {string} productId
 * @property {"monthly" | "yearly"} period
 * @property {number} price In units of the store's currency.
 * @property {string} displayPrice As the store formats it.
 *
 * @typedef {object} Billing Each method rejects when the store fails.
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement | null>} purchase
 *   Resolves to null when the user cancels.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

/**
 * @typedef {object} AdService
 * @property {boolean} isAvailable Constant for a build. Map refreshes are
 *   metered only when it is true.
 * @property {(options: {hasConsent: boolean}) => Promise<boolean>} showRewarded
 *   Resolves to true when the user watched the ad to its end.
 * @property {import("react").ComponentType<{hasConsent: boolean}>} Banner
 *   Takes no space when it has no ad.
 */

/**
 * @typedef {object} SecretStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} deleteItem
 */

/**
 * @typedef {object} Connectivity
 * @property {(handler: (isOnline: boolean) => void) => Unsubscribe} onChange
 *   The same value can be reported repeatedly.
 */

/**
 * @typedef {object} SystemService
 * @property {() => Promise<void>} openSettings
 * @property {(text: string) => Promise<unknown>} shareText
 * @property {() => Promise<void>} playHaptic
 * @property {() => Unsubscribe} keepScreenAwake
 */

/**
 * @typedef {object} WidgetService
 * @property {(model: import("~/widgets/types").WidgetModel | null) => Promise<void>} update
 *   Redraws every widget. Null clears them and their stored data.
 * @property {(handler: OpenHandler) => Unsubscribe} onOpen Reports each tap,
 *   including the tap that launched the app.
 */

export {};
