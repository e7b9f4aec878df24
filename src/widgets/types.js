/**
 * The data behind the widgets. The app passes it to `WidgetService.update`.
 *
 * @typedef {object} WidgetModel
 * @property {boolean} hasWidgets Whether the user's tier includes widgets.
 * @property {import("~/network/schema").components["schemas"]["PlaceInput"] | null} [place]
 * @property {import("~/network/proximity").Proximity} [proximity] The last
 *   response for the circle of `place`, however old.
 * @property {number} [clockOffsetMs] Server time minus phone time.
 */

/**
 * What a widget shows. No text is relative to the present, so a view that is
 * never redrawn stays true.
 *
 * @typedef {object} WidgetView
 * @property {"bolt" | "radar" | "alert"} icon
 * @property {"warning" | "primary" | "onSurfaceVariant"} accentColor
 * @property {string} title
 * @property {string} [badge] Present while the place has lightning.
 * @property {WidgetStrike} [strike]
 * @property {{headline: string, detail: string}} [message] Replaces `strike`.
 * @property {{text: string, color: "warning" | "error"}} [caveat] Present when
 *   `strike` alone could mislead.
 * @property {string} [footer] The day and time to which the data runs.
 * @property {string} url
 * @property {string} spokenText
 *
 * @typedef {object} WidgetStrike
 * @property {string} distance
 * @property {"onSurface" | "onSurfaceVariant"} color
 * @property {{suffix: string, detail: string}} small
 * @property {{suffix: string, detail: string}} medium
 * @property {number} bearingDeg
 * @property {number} [phoneTimeMs] The origin of an age that ticks by itself.
 *   Absent once the data is stale.
 */

export {};
