openapi: 3.1.0
info:
  title: Nearbolt API
  version: 1.0.0
  description: |
    Detected lightning strikes and proximity alerts for the Nearbolt app.

    Times are ISO 8601 in UTC. Distances are haversine distances with R = 6371 km.
    Errors are RFC 9457 problem details. A request body is limited to 16 kB (413),
    and each client address has a request rate limit (429).
servers:
  - url: /
security: []

paths:
  /time:
    get:
      operationId: getTime
      summary: Server time, for the device clock check
      responses:
        "200":
          description: The current time.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ServerTime" }
        default: { $ref: "#/components/responses/Problem" }

  /strikes:
    get:
      operationId: getStrikes
      summary: Recent strikes in a viewport
      parameters:
        - name: bbox
          in: query
          required: true
          allowReserved: true
          description: "`west,south,east,north` in degrees. West greater than east crosses the antimeridian."
          schema: { type: string, maxLength: 120 }
          example: -83,27.5,-82,28.4
        - name: sinceMin
          in: query
          description: Maximum strike age in minutes.
          schema: { type: integer, minimum: 1, maximum: 60, default: 60 }
        - name: cursor
          in: query
          description: The `cursor` of the previous response. It is honoured only with the same `bbox` and `sinceMin`, and until the server restarts.
          schema: { type: string, maxLength: 100 }
      responses:
        "200":
          description: The strikes, or only those ingested since `cursor`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ViewportStrikes" }
        default: { $ref: "#/components/responses/Problem" }

  /proximity:
    get:
      operationId: getProximity
      summary: Closest strikes, trend and countdown for a point
      parameters:
        - $ref: "#/components/parameters/Lat"
        - $ref: "#/components/parameters/Lon"
        - $ref: "#/components/parameters/RadiusKm"
      responses:
        "200":
          description: Lightning around the point.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Proximity" }
        default: { $ref: "#/components/responses/Problem" }

  /history:
    get:
      operationId: getHistory
      summary: Daily counts and storms of today and the six days before
      parameters:
        - $ref: "#/components/parameters/Lat"
        - $ref: "#/components/parameters/Lon"
        - $ref: "#/components/parameters/RadiusKm"
        - name: timeZone
          in: query
          required: true
          allowReserved: true
          schema: { $ref: "#/components/schemas/TimeZone" }
      responses:
        "200":
          description: The history within the radius.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/History" }
        default: { $ref: "#/components/responses/Problem" }

  /history/strikes:
    get:
      operationId: getHistoryStrikes
      summary: The strikes of one storm, for its replay
      parameters:
        - $ref: "#/components/parameters/Lat"
        - $ref: "#/components/parameters/Lon"
        - $ref: "#/components/parameters/RadiusKm"
        - name: start
          in: query
          required: true
          allowReserved: true
          description: Inclusive.
          schema: { $ref: "#/components/schemas/Timestamp" }
        - name: end
          in: query
          required: true
          allowReserved: true
          description: Inclusive.
          schema: { $ref: "#/components/schemas/Timestamp" }
      responses:
        "200":
          description: The strikes within the radius and the period.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HistoryStrikes" }
        default: { $ref: "#/components/responses/Problem" }

  /devices:
    post:
      operationId: registerDevice
      summary: Creates or updates a device and its places
      description: The first registration of a `deviceId` sets its secret. New registrations have their own hourly rate limit.
      security: [{ deviceSecret: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeviceRegistration" }
      responses:
        "200": { $ref: "#/components/responses/DeviceStatus" }
        "201": { $ref: "#/components/responses/DeviceStatus" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Problem" }

  /devices/{deviceId}:
    parameters:
      - $ref: "#/components/parameters/DeviceId"
    get:
      operationId: getDevice
      summary: The device and its places, each with its proximity
      security: [{ deviceSecret: [] }]
      responses:
        "200": { $ref: "#/components/responses/DeviceStatus" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/UnknownDevice" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteDevice
      summary: Erases the device, its places, its alert log and its unsent pushes
      security: [{ deviceSecret: [] }]
      responses:
        "204":
          description: No data of the device remains. A repeated call gets the same answer.
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Problem" }

  /devices/{deviceId}/places:
    parameters:
      - $ref: "#/components/parameters/DeviceId"
    put:
      operationId: replacePlaces
      summary: Replaces the device's places
      security: [{ deviceSecret: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PlacesUpdate" }
      responses:
        "200": { $ref: "#/components/responses/DeviceStatus" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/UnknownDevice" }
        default: { $ref: "#/components/responses/Problem" }

  /devices/{deviceId}/alerts:
    parameters:
      - $ref: "#/components/parameters/DeviceId"
    get:
      operationId: getAlertLog
      summary: Alerts and all-clears of the last 30 days
      security: [{ deviceSecret: [] }]
      responses:
        "200":
          description: The alert log.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AlertLog" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/UnknownDevice" }
        default: { $ref: "#/components/responses/Problem" }

  /devices/{deviceId}/test-alert:
    parameters:
      - $ref: "#/components/parameters/DeviceId"
    post:
      operationId: sendTestAlert
      summary: Sends a test push
      description: Changes no alert state and logs no event. Limited to 5 calls per device in 10 minutes.
      security: [{ deviceSecret: [] }]
      responses:
        "200":
          description: The gateway's answer.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TestAlertResult" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/UnknownDevice" }
        "429": { $ref: "#/components/responses/Problem" }
        default: { $ref: "#/components/responses/Problem" }

  /geocode:
    get:
      operationId: geocode
      summary: Searches the bundled gazetteer
      parameters:
        - name: q
          in: query
          required: true
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 200 }
        - name: lat
          in: query
          description: With `lon`, ranks nearby results higher.
          schema: { $ref: "#/components/schemas/Latitude" }
        - name: lon
          in: query
          schema: { $ref: "#/components/schemas/Longitude" }
      responses:
        "200":
          description: Matches, best first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/GeocodeResults" }
        default: { $ref: "#/components/responses/Problem" }

  /reverse:
    get:
      operationId: reverseGeocode
      summary: The nearest street and locality of a point
      parameters:
        - $ref: "#/components/parameters/Lat"
        - $ref: "#/components/parameters/Lon"
      responses:
        "200":
          description: The street context.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StreetContext" }
        default: { $ref: "#/components/responses/Problem" }

  /radar/{z}/{x}/{y}.png:
    get:
      operationId: getRadarTile
      summary: A translucent 256 px radar tile
      parameters:
        - name: z
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 22 }
        - name: x
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 4194303 }
        - name: "y"
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 4194303 }
        - name: frame
          in: query
          description: Changes the URL, so that the client's tile cache loads a newer image.
          schema: { type: integer, minimum: 0, maximum: 9007199254740991 }
      responses:
        "200":
          description: The tile.
          content:
            image/png: {}
        default: { $ref: "#/components/responses/Problem" }

  /data-sources:
    get:
      operationId: getDataSources
      summary: Attribution, feed coverage and radar availability
      responses:
        "200":
          description: The configured sources.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DataSources" }
        default: { $ref: "#/components/responses/Problem" }

  /analytics-events:
    post:
      operationId: recordAnalyticsEvent
      summary: Increments an anonymous daily counter
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AnalyticsEvent" }
      responses:
        "204":
          description: The event is counted.
        default: { $ref: "#/components/responses/Problem" }

  /health:
    get:
      operationId: getHealth
      summary: The status of each component
      description: Answers 200 whenever the process serves, so that a load balancer keeps routing during a feed outage. Monitor `status`.
      responses:
        "200":
          description: The health report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Problem" }

components:
  securitySchemes:
    deviceSecret:
      type: http
      scheme: bearer
      description: 32 random bytes as 64 hexadecimal digits, generated once by the app.

  parameters:
    DeviceId:
      name: deviceId
      in: path
      required: true
      schema: { type: string, format: uuid }
    Lat:
      name: lat
      in: query
      required: true
      schema: { $ref: "#/components/schemas/Latitude" }
    Lon:
      name: lon
      in: query
      required: true
      schema: { $ref: "#/components/schemas/Longitude" }
    RadiusKm:
      name: radiusKm
      in: query
      required: true
      schema: { type: number, minimum: 1, maximum: 50 }

  responses:
    DeviceStatus:
      description: The stored device.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/DeviceStatus" }
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
    Unauthorized:
      description: The secret is missing or wrong.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
    UnknownDevice:
      description: The device is not registered.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }

  schemas:
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: [string, "null"], format: date-time }
    TimeZone:
      type: string
      description: An IANA time zone name.
      minLength: 1
      maxLength: 64
    Unit: { type: string, enum: [km, mi] }
    Tier: { type: string, enum: [free, pro] }
    Platform: { type: string, enum: [ios, android] }

    Problem:
      type: object
      required: [title, status, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string, description: Names the field at fault. }

    ServerTime:
      type: object
      required: [time]
      properties:
        time: { $ref: "#/components/schemas/Timestamp" }

    FeedStatus:
      type: object
      description: The latest unbroken period that the feed covers. Both times are null until the feed first answers.
      required: [status, coveredSince, coveredUntil]
      properties:
        status: { type: string, enum: [live, delayed] }
        coveredSince: { $ref: "#/components/schemas/NullableTimestamp" }
        coveredUntil: { $ref: "#/components/schemas/NullableTimestamp" }

    Strike:
      type: object
      required: [id, time, lat, lon, type, polarity, peakCurrentKA, source]
      properties:
        id: { type: string }
        time: { $ref: "#/components/schemas/Timestamp" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        type: { type: string, enum: [ground, cloud] }
        polarity: { type: string, enum: [pos, neg] }
        peakCurrentKA: { type: number, minimum: 0 }
        source: { type: string }

    ViewportStrikes:
      type: object
      required: [strikes, totalCount, isSampled, isIncremental, cursor, feed]
      properties:
        strikes:
          type: array
          description: In no particular order.
          items: { $ref: "#/components/schemas/Strike" }
        totalCount:
          type: integer
          description: All strikes in `bbox` within `sinceMin`, also in an incremental or sampled response.
        isSampled:
          type: boolean
          description: True above 10,000 strikes. `strikes` then holds the 1,000 strongest of each type and polarity, plus the newest of each cell of a grid over `bbox`, and `cursor` is null.
        isIncremental:
          type: boolean
          description: True when `strikes` holds only those ingested since the request's cursor.
        cursor: { type: [string, "null"] }
        feed: { $ref: "#/components/schemas/FeedStatus" }

    StreetContext:
      type: object
      required: [street, locality]
      properties:
        street:
          type: [string, "null"]
          description: The nearest street within 1 km.
        locality:
          type: [string, "null"]
          description: The nearest locality within 30 km.

    NearbyStrike:
      allOf:
        - $ref: "#/components/schemas/Strike"
        - $ref: "#/components/schemas/StreetContext"
        - type: object
          required: [distanceKm, bearingDeg]
          properties:
            distanceKm: { type: number }
            bearingDeg:
              type: number
              description: Initial great-circle bearing from the point to the strike.

    TrendBucket:
      type: object
      required: [start, strikeCount, closestDistanceKm]
      properties:
        start: { $ref: "#/components/schemas/Timestamp" }
        strikeCount: { type: integer }
        closestDistanceKm: { type: [number, "null"] }

    Proximity:
      type: object
      required:
        - closestStrike
        - recentClosestStrike
        - trendBuckets
        - lastStrikeAt
        - quietAt
        - isCovered
        - feed
      properties:
        closestStrike:
          description: The closest strike of the last 60 minutes within 100 km.
          oneOf:
            - $ref: "#/components/schemas/NearbyStrike"
            - type: "null"
        recentClosestStrike:
          description: The closest strike of the last 10 minutes within 100 km.
          oneOf:
            - $ref: "#/components/schemas/NearbyStrike"
            - type: "null"
        trendBuckets:
          type: array
          description: The last 60 minutes within 100 km in 5-minute buckets, oldest first. The last bucket ends now.
          minItems: 12
          maxItems: 12
          items: { $ref: "#/components/schemas/TrendBucket" }
        lastStrikeAt:
          description: The latest strike of the last 60 minutes within the radius. After an outage it can be older, until 30 minutes of unbroken coverage have followed it.
          $ref: "#/components/schemas/NullableTimestamp"
        quietAt:
          description: 30 minutes after the later of `lastStrikeAt` and `feed.coveredSince`. Null without `lastStrikeAt`, and once `feed.coveredUntil` has reached it.
          $ref: "#/components/schemas/NullableTimestamp"
        isCovered:
          type: boolean
          description: True when the whole circle is inside the feed's coverage area.
        feed: { $ref: "#/components/schemas/FeedStatus" }

    HistoryDay:
      type: object
      required: [date, strikeCount, isComplete]
      properties:
        date: { type: string, format: date }
        strikeCount: { type: integer }
        isComplete:
          type: boolean
          description: False when the feed's coverage has a gap on this day.

    Storm:
      type: object
      description: Strikes within the radius with no gap of 30 minutes or more.
      required: [id, start, end, count, peakKA]
      properties:
        id: { type: string, description: Stable for a given `start`. }
        start: { $ref: "#/components/schemas/Timestamp" }
        end: { $ref: "#/components/schemas/Timestamp" }
        count: { type: integer }
        peakKA: { type: number }

    History:
      type: object
      required: [days, storms, isCovered]
      properties:
        days:
          type: array
          description: Calendar days in `timeZone`, oldest first.
          minItems: 7
          maxItems: 7
          items: { $ref: "#/components/schemas/HistoryDay" }
        storms:
          type: array
          description: Newest first.
          items: { $ref: "#/components/schemas/Storm" }
        isCovered: { type: boolean }

    HistoryStrikes:
      type: object
      required: [strikes, totalCount]
      properties:
        strikes:
          type: array
          description: Oldest first. Above 10,000 strikes, an even sample that keeps the first and the last.
          items: { $ref: "#/components/schemas/Strike" }
        totalCount: { type: integer }

    PlaceInput:
      type: object
      description: A place as the app uploads it. Other properties, such as `alertState`, are ignored.
      required: [id, kind, name, lat, lon, radiusValue, unit, alertsOn]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [myLocation, saved] }
        name:
          type: string
          description: The length counts Unicode code points.
          minLength: 1
          maxLength: 40
          pattern: '\S'
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        radiusValue:
          type: number
          description: 5 to 50 km, or 3 to 30 mi.
          minimum: 3
          maximum: 50
        unit: { $ref: "#/components/schemas/Unit" }
        alertsOn: { type: boolean }
        lastLocationAt: { $ref: "#/components/schemas/NullableTimestamp" }

    Place:
      allOf:
        - $ref: "#/components/schemas/PlaceInput"
        - type: object
          required: [alertState, lastStrikeAt]
          properties:
            alertState: { type: string, enum: [quiet, active] }
            lastStrikeAt: { $ref: "#/components/schemas/NullableTimestamp" }

    PlaceStatus:
      allOf:
        - $ref: "#/components/schemas/Place"
        - type: object
          required: [locality, proximity]
          properties:
            locality: { type: [string, "null"] }
            proximity: { $ref: "#/components/schemas/Proximity" }

    PlacesUpdate:
      type: object
      required: [places]
      properties:
        places:
          type: array
          description: At most one `myLocation` and three `saved` places. On the free tier, only the first saved place alerts.
          maxItems: 4
          items: { $ref: "#/components/schemas/PlaceInput" }

    DeviceSettings:
      type: object
      required:
        [deviceId, platform, timeZone, locale, tier, alertsOn, allClearOn]
      properties:
        deviceId: { type: string, format: uuid }
        platform: { $ref: "#/components/schemas/Platform" }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        locale:
          type: string
          description: A BCP 47 tag, which selects the hour cycle of push text. `en-US-u-hc-h23` selects a 24-hour clock.
          minLength: 2
          maxLength: 100
        tier: { $ref: "#/components/schemas/Tier" }
        alertsOn: { type: boolean }
        allClearOn: { type: boolean }

    DeviceRegistration:
      allOf:
        - $ref: "#/components/schemas/DeviceSettings"
        - $ref: "#/components/schemas/PlacesUpdate"
        - type: object
          required: [pushToken]
          properties:
            pushToken:
              type: [string, "null"]
              description: The APNs or FCM device token; null while notifications are blocked.
              pattern: "^[A-Za-z0-9_:.=+-]+$"
              maxLength: 1024

    PushStatus:
      type: string
      description: "`notConfigured` means that the server has no credentials for the device's platform."
      enum: [ready, noToken, tokenRejected, notConfigured]

    DeviceStatus:
      allOf:
        - $ref: "#/components/schemas/DeviceSettings"
        - type: object
          required: [createdAt, pushStatus, feed, places]
          properties:
            createdAt: { $ref: "#/components/schemas/Timestamp" }
            pushStatus: { $ref: "#/components/schemas/PushStatus" }
            feed: { $ref: "#/components/schemas/FeedStatus" }
            places:
              type: array
              description: In the order of the upload.
              items: { $ref: "#/components/schemas/PlaceStatus" }

    AlertEvent:
      type: object
      description: The place's name, radius and unit are those at the time of the event. `nearestKm`, `bearingDeg` and `strikeAt` are null for an all-clear.
      required:
        - id
        - placeId
        - placeName
        - kind
        - nearestKm
        - bearingDeg
        - radiusValue
        - unit
        - strikeAt
        - sentAt
      properties:
        id: { type: integer }
        placeId: { type: string, format: uuid }
        placeName: { type: string }
        kind: { type: string, enum: [strike, allClear] }
        nearestKm: { type: [number, "null"] }
        bearingDeg: { type: [number, "null"] }
        radiusValue: { type: number }
        unit: { $ref: "#/components/schemas/Unit" }
        strikeAt: { $ref: "#/components/schemas/NullableTimestamp" }
        sentAt: { $ref: "#/components/schemas/Timestamp" }

    AlertLog:
      type: object
      required: [alerts]
      properties:
        alerts:
          type: array
          description: Newest first, including those of deleted places.
          items: { $ref: "#/components/schemas/AlertEvent" }

    TestAlertResult:
      type: object
      required: [result]
      properties:
        result:
          type: string
          enum: [sent, noToken, tokenRejected, notConfigured, failed]

    GeocodeResult:
      type: object
      required: [kind, name, region, lat, lon]
      properties:
        kind:
          type: string
          enum: [locality, postcode, street, address, coordinates]
        name: { type: string }
        region: { type: [string, "null"] }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }

    GeocodeResults:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: { $ref: "#/components/schemas/GeocodeResult" }

    DataSources:
      type: object
      required: [feed, radar, gazetteer]
      properties:
        feed:
          type: object
          required: [attribution, coverageBbox]
          properties:
            attribution: { type: [string, "null"] }
            coverageBbox:
              type: array
              description: West, south, east and north of the area where the feed detects lightning.
              minItems: 4
              maxItems: 4
              items: { type: number }
        radar:
          type: object
          required: [isAvailable, attribution]
          properties:
            isAvailable: { type: boolean }
            attribution: { type: [string, "null"] }
        gazetteer:
          type: object
          required: [attributions]
          properties:
            attributions:
              type: array
              items: { type: string }

    AnalyticsEvent:
      type: object
      required: [name]
      additionalProperties: false
      properties:
        name:
          type: string
          enum:
            - appOpened
            - placeAdded
            - filtersChanged
            - findUsed
            - radarEnabled
            - replayStarted
            - cameraAimOpened
            - upgradeOpened
            - purchaseCompleted

    ComponentStatus:
      type: string
      enum: [ok, starting, failing, notConfigured]

    Health:
      type: object
      required: [status, failingComponents, components, feed]
      properties:
        status: { type: string, enum: [ok, degraded] }
        failingComponents:
          type: array
          description: The keys of `components` whose status is `failing`.
          items: { type: string }
        components:
          type: object
          required: [feed, database, alerts, apns, fcm, radar, gazetteer]
          properties:
            feed: { $ref: "#/components/schemas/ComponentStatus" }
            database: { $ref: "#/components/schemas/ComponentStatus" }
            alerts: { $ref: "#/components/schemas/ComponentStatus" }
            apns: { $ref: "#/components/schemas/ComponentStatus" }
            fcm: { $ref: "#/components/schemas/ComponentStatus" }
            radar: { $ref: "#/components/schemas/ComponentStatus" }
            gazetteer: { $ref: "#/components/schemas/ComponentStatus" }
        feed: { $ref: "#/components/schemas/FeedStatus" }
