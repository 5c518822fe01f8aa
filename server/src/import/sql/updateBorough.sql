WITH permit_codes AS (
  SELECT string_to_table(zone_code, ', ') AS code FROM staged_zones
  UNION
  SELECT string_to_table(rule ->> 'permit_zone', ', ')
  FROM staged_kerb_records, jsonb_array_elements(rules) AS rule
)
UPDATE boroughs
SET
  name = staged.name,
  boundary = ST_Transform(staged.geometry, 4326),
  has_complete_streets = $2,
  sources = $3,
  record_counts = $4,
  permit_zones = ARRAY(SELECT code FROM permit_codes ORDER BY code COLLATE "C"),
  updated_at = now()
FROM staged_boroughs AS staged
WHERE boroughs.id = $1 AND staged.id = $1;
