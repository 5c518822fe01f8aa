openapi: 3.0.3
info:
  title: Kerblight rules API
  version: 1.0.0
  description: |
    Parking rules for London streets. No call needs authentication. Errors are RFC 9457 problem JSON.
    Segment and borough responses carry an ETag and are compressed with Brotli or gzip.
    A rule's `id` is unique within its segment.
servers:
  - url: /
paths:
  /segments:
    get:
      operationId: listSegments
      summary: Lists every segment that intersects a bounding box, with its rules.
      parameters:
        - name: bbox
          in: query
          required: true
          description: '`west,south,east,north` in WGS84 degrees, at most 0.05 wide and 0.03 high.'
          schema: { type: string, maxLength: 120 }
          allowReserved: true
      responses:
        '200':
          description: The segments. The list is never truncated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SegmentList' }
        '304':
          description: The ETag in `If-None-Match` is current.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /boroughs:
    get:
      operationId: listBoroughs
      summary: Lists every borough by name, with its outline.
      responses:
        '200':
          description: The boroughs.
          content:
            application/json:
              schema:
                type: object
                required: [boroughs]
                properties:
                  boroughs:
                    type: array
                    items: { $ref: '#/components/schemas/BoroughWithOutline' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /boroughs/{id}:
    get:
      operationId: getBorough
      summary: Returns one borough's coverage.
      parameters:
        - $ref: '#/components/parameters/BoroughId'
      responses:
        '200':
          description: The borough.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Borough' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /boroughs/{id}/segments:
    get:
      operationId: listBoroughStreets
      summary: Lists a borough's streets, one row per street name, in alphabetical order.
      parameters:
        - $ref: '#/components/parameters/BoroughId'
      responses:
        '200':
          description: The streets.
          content:
            application/json:
              schema:
                type: object
                required: [streets]
                properties:
                  streets:
                    type: array
                    items: { $ref: '#/components/schemas/Street' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports:
    post:
      operationId: createReport
      summary: Stores a driver's report of a wrong rule.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Report' }
      responses:
        '200':
          description: A report with this id was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportReceipt' }
        '201':
          description: The report is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportReceipt' }
        '429':
          description: The install already has 5 reports on this segment for the London day of `created_at`.
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers.
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/ProblemResponse' }
components:
  parameters:
    BoroughId:
      name: id
      in: path
      required: true
      schema: { type: string, pattern: '^[a-z-]{1,40}$', example: tower-hamlets }
  responses:
    ProblemResponse:
      description: An error. A 503 carries `Retry-After`, and the request can be repeated.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [title, status, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
    Position:
      description: Longitude and latitude in WGS84 degrees.
      type: array
      minItems: 2
      maxItems: 2
      items: { type: number }
    Confidence:
      type: string
      enum: [high, medium, low, none]
    Rule:
      type: object
      additionalProperties: false
      required:
        - id
        - segment_id
        - kind
        - subtype
        - days
        - start_time
        - end_time
        - price_per_hour_pence
        - price_per_hour_max_pence
        - max_stay_min
        - no_return_min
        - permit_zone
        - valid_from
        - valid_to
      properties:
        id: { type: string }
        segment_id: { type: string }
        kind:
          type: string
          enum:
            [
              free,
              paid,
              permit,
              disabled,
              ev,
              loading,
              single_yellow,
              double_yellow,
              no_stopping,
              reserved,
              unknown,
            ]
        subtype:
          type: string
          nullable: true
          description: |
            Refines `kind`. A client must accept a value that it does not know.
            - `reserved`: car_club, motorcycle, taxi, bus, coach, cycle, scooter, doctor, ambulance, police,
              diplomatic, trader, business, dedicated_disabled, drop_off, suspension, private, other
            - `unknown`: zone_only, event_day, hours_conflict, unstated_hours, red_route, partial_tags
            - `permit`: zone (the zone's hours, on a street without a kerb record)
            - `ev`: permit_only (needs an EV and the permit), paid (parking is charged too)
            - `no_stopping`: school, bus_stop
        days:
          description: ISO weekdays, 1 is Monday. An overnight rule belongs to the day on which it starts.
          type: array
          minItems: 1
          items: { type: integer, minimum: 1, maximum: 7 }
        start_time: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', description: Europe/London time. }
        end_time:
          type: string
          pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$'
          description: Exclusive. Earlier than `start_time` on an overnight rule. All day is 00:00 to 24:00.
        price_per_hour_pence:
          { type: integer, nullable: true, description: The lowest price. Null is unknown. }
        price_per_hour_max_pence: { type: integer, nullable: true, description: The highest price. }
        max_stay_min: { type: integer, nullable: true }
        no_return_min: { type: integer, nullable: true }
        permit_zone:
          type: string
          nullable: true
          description: Permit codes joined by `, `. On a `paid` rule it means pay or permit. Null matches no permit.
        valid_from: { type: string, format: date, nullable: true }
        valid_to: { type: string, format: date, nullable: true, description: Inclusive. }
    Segment:
      type: object
      additionalProperties: false
      required:
        - id
        - borough_id
        - street_name
        - segment_type
        - geometry
        - zone_code
        - confidence
        - last_verified
        - sources
        - has_kerb_data
        - space_count
        - payment_code
        - source_text
        - rules
      properties:
        id: { type: string, description: Derived from the source's identifier and stable across imports. }
        borough_id: { type: string }
        street_name: { type: string, nullable: true }
        segment_type:
          type: string
          enum: [street, bay, line]
          description: A `street` is an OSM centre line. A `bay` or `line` is one council record on one kerb.
        geometry:
          type: object
          required: [type, coordinates]
          properties:
            type: { type: string, enum: [LineString] }
            coordinates:
              type: array
              minItems: 2
              items: { $ref: '#/components/schemas/Position' }
        zone_code: { type: string, nullable: true }
        confidence: { $ref: '#/components/schemas/Confidence' }
        last_verified: { type: string, format: date }
        sources:
          type: array
          items: { type: string, enum: [council_order, osm] }
        has_kerb_data: { type: boolean, description: True on a street that has bays or lines along it. }
        space_count: { type: integer, nullable: true }
        payment_code: { type: string, nullable: true, description: The pay-by-phone location number. }
        source_text: { type: string, nullable: true, description: The publisher's own wording. }
        rules:
          type: array
          items: { $ref: '#/components/schemas/Rule' }
    SegmentList:
      type: object
      required: [segments, is_sample]
      properties:
        segments:
          type: array
          items: { $ref: '#/components/schemas/Segment' }
        is_sample: { type: boolean }
    DataSource:
      type: object
      required: [publisher, dataset, licence, attribution, retrieved_on]
      properties:
        publisher: { type: string, example: Camden Council }
        dataset: { type: string, example: Parking bays }
        licence: { type: string, example: Open Government Licence v3.0 }
        attribution: { type: string }
        retrieved_on: { type: string, format: date }
    Borough:
      type: object
      required:
        [
          id,
          name,
          coverage_pct,
          segments_total,
          segments_mapped,
          confidence_counts,
          updated_at,
          sources,
          permit_zones,
        ]
      properties:
        id: { type: string }
        name: { type: string }
        coverage_pct:
          type: number
          minimum: 0
          maximum: 100
          nullable: true
          description: Null where the borough's street network is incomplete or empty.
        segments_total: { type: integer, description: Counts `street` segments only. }
        segments_mapped: { type: integer, description: Those of high or medium confidence. }
        confidence_counts:
          type: object
          required: [high, medium, low, none]
          properties:
            high: { type: integer }
            medium: { type: integer }
            low: { type: integer }
            none: { type: integer }
        updated_at: { type: string, format: date-time }
        sources:
          type: array
          items: { $ref: '#/components/schemas/DataSource' }
        permit_zones:
          description: The codes of the borough's zones and of the permits that its bays name, sorted.
          type: array
          items: { type: string }
    BoroughWithOutline:
      allOf:
        - $ref: '#/components/schemas/Borough'
        - type: object
          required: [outline]
          properties:
            outline:
              description: A simplified GeoJSON MultiPolygon.
              type: object
              required: [type, coordinates]
              properties:
                type: { type: string, enum: [MultiPolygon] }
                coordinates:
                  type: array
                  items:
                    type: array
                    items:
                      type: array
                      items: { $ref: '#/components/schemas/Position' }
    Street:
      type: object
      required: [street_name, confidence, segment_id, lat, lng]
      properties:
        street_name: { type: string }
        confidence: { $ref: '#/components/schemas/Confidence' }
        segment_id: { type: string, description: The segment to open. `lat` and `lng` lie on it. }
        lat: { type: number }
        lng: { type: number }
    Report:
      type: object
      additionalProperties: false
      required: [id, install_id, segment_id, issue_type, created_at]
      properties:
        id: { type: string, format: uuid, maxLength: 36 }
        install_id: { type: string, format: uuid, maxLength: 36 }
        segment_id: { type: string, minLength: 1, maxLength: 200 }
        issue_type:
          type: string
          enum: [wrong_hours, wrong_price, wrong_bay_type, rule_missing, rule_removed, other]
        note: { type: string, maxLength: 500, description: At most 500 Unicode code points. }
        created_at: { type: string, format: date-time }
    ReportReceipt:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
