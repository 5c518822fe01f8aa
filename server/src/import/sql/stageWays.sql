-- Extracts can overlap. The newest file is staged first, and its copy of a way is kept.
INSERT INTO staged_ways (way_id, street_name, is_red_route, parking, last_verified, geometry)
SELECT way_id, street_name, is_red_route, parking, last_verified, pg_temp.project_geojson(geometry, 4326)
FROM jsonb_to_recordset($1) AS way (
  way_id bigint, street_name text, is_red_route boolean, parking jsonb, last_verified date, geometry jsonb
)
ON CONFLICT (way_id) DO NOTHING;
