INSERT INTO staged_kerb_records (
  id, segment_type, street_name, zone_code, confidence, week_minutes, rules, space_count, payment_code,
  source_text, last_verified, half_depth_metres, geometry
)
SELECT
  id, segment_type, street_name, zone_code, confidence, week_minutes, rules, space_count, payment_code,
  source_text, last_verified, half_depth_metres, pg_temp.project_geojson(geometry, srid)
FROM jsonb_to_recordset($1) AS record (
  id text, segment_type text, street_name text, zone_code text, confidence confidence, week_minutes int4multirange,
  rules jsonb, space_count integer, payment_code text, source_text text, last_verified date,
  half_depth_metres float8, geometry jsonb, srid integer
);
