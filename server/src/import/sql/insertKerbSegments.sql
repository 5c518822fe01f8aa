-- Writes the bays and lines of borough $1. $2 is an `unknown` rule without a subtype.
WITH added_rules AS (
  SELECT id, $2::jsonb || jsonb_build_object('subtype', subtype) AS rule
  FROM unknown_reasons
  JOIN staged_kerb_records ON id = record_id
  WHERE NOT rules @> jsonb_build_array(jsonb_build_object('subtype', subtype))
  UNION
  SELECT record_id, jsonb_array_elements(rules) FROM matched_suspensions
),
added_rules_by_record AS (
  SELECT id, jsonb_agg(rule ORDER BY rule ->> 'subtype', rule ->> 'valid_from', rule) AS added_rules
  FROM added_rules
  GROUP BY id
)
INSERT INTO segments (
  id, borough_id, segment_type, street_name, geometry, zone_code, confidence, last_verified, sources,
  space_count, payment_code, source_text, rules
)
SELECT
  id, $1, segment_type, street_name, ST_Transform(geometry, 4326), zone_code, confidence, last_verified,
  '{council_order}', space_count, payment_code, source_text, rules || coalesce(added_rules, '[]')
FROM staged_kerb_records
LEFT JOIN added_rules_by_record USING (id)
-- Geometry sorts along a Hilbert curve, which stores a tile's rows in few pages.
ORDER BY geometry;
