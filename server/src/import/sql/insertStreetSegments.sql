-- Writes the streets of borough $1. $2 is the `red_route` rule.
WITH street_zones AS (
  -- The smallest of overlapping zones comes first, and gives the street its code.
  SELECT street.id, array_agg(zone_id ORDER BY zone.area, zone_id) AS zone_ids
  FROM staged_streets AS street
  JOIN zone_cells AS cell ON ST_Intersects(cell.geometry, ST_LineInterpolatePoint(street.geometry, 0.5))
  JOIN staged_zones AS zone USING (zone_id)
  -- Borough zones do not govern red routes.
  WHERE NOT is_red_route
  GROUP BY street.id
),
-- The data does not say which of overlapping zones prevails, so the rules of all apply, at the lowest confidence.
zone_sets AS MATERIALIZED (
  SELECT
    zone_ids,
    (array_remove(array_agg(zone_code ORDER BY zone_number), NULL))[1] AS zone_code,
    coalesce(min(confidence) FILTER (WHERE confidence <> 'none'), 'none') AS confidence,
    min(last_verified) AS last_verified,
    string_agg(DISTINCT source_text, '; ' ORDER BY source_text) AS source_text,
    (
      SELECT coalesce(jsonb_agg(rule ORDER BY rule ->> 'kind' = 'unknown', rule_position), '[]')
      FROM (
        SELECT rule, min(ARRAY[array_position(zone_ids, zone_id), rule_number]) AS rule_position
        FROM staged_zones, jsonb_array_elements(rules) WITH ORDINALITY AS zone_rule (rule, rule_number)
        WHERE zone_id = ANY (zone_ids)
        GROUP BY rule
      ) AS distinct_rules
    ) AS rules
  FROM (SELECT DISTINCT zone_ids FROM street_zones) AS zone_set
  CROSS JOIN unnest(zone_ids) WITH ORDINALITY AS member (zone_id, zone_number)
  JOIN staged_zones USING (zone_id)
  GROUP BY zone_ids
),
streets AS (
  SELECT
    id,
    street_name,
    geometry,
    has_red_route_rule,
    kerb_confidence,
    has_council_data,
    zone.zone_code,
    coalesce(zone.confidence, osm.confidence, CASE WHEN has_red_route_rule THEN 'low'::confidence END, 'none')
      AS confidence,
    coalesce(zone.last_verified, street.last_verified) AS last_verified,
    coalesce(zone.source_text, osm.source_text) AS source_text,
    coalesce(zone.rules, osm.rules, '[]') AS rules
  FROM staged_streets AS street
  LEFT JOIN street_zones USING (id)
  LEFT JOIN zone_sets AS zone USING (zone_ids)
  LEFT JOIN streets_with_kerb_data USING (id)
  CROSS JOIN LATERAL (
    SELECT
      zone_ids IS NOT NULL OR kerb_confidence IS NOT NULL AS has_council_data,
      is_red_route AND kerb_confidence IS NULL AS has_red_route_rule
  ) AS flags
  -- Council data wins: OSM's tags count only where there is none.
  LEFT JOIN jsonb_to_record(parking) AS osm (confidence confidence, source_text text, rules jsonb)
    ON NOT has_council_data
)
INSERT INTO segments (
  id, borough_id, segment_type, street_name, geometry, zone_code, confidence, coverage_confidence, last_verified,
  sources, has_kerb_data, source_text, rules
)
SELECT
  id,
  $1,
  'street',
  street_name,
  ST_Transform(geometry, 4326),
  zone_code,
  confidence,
  greatest(confidence, kerb_confidence),
  last_verified,
  CASE WHEN has_council_data THEN ARRAY['council_order', 'osm'] ELSE ARRAY['osm'] END,
  kerb_confidence IS NOT NULL,
  source_text,
  CASE WHEN has_red_route_rule THEN rules || $2::jsonb ELSE rules END
FROM streets
ORDER BY geometry;
