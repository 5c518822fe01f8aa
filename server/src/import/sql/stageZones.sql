INSERT INTO staged_zones (
  zone_code, confidence, week_minutes, has_event_days, rules, source_text, last_verified, geometry
)
SELECT
  zone_code, confidence, week_minutes, has_event_days, rules, source_text, last_verified,
  -- The default method would turn the overlap of two parts into a hole.
  ST_MakeValid(
    ST_CollectionExtract(pg_temp.project_geojson(geometry, srid), 3),
    'method=structure keepcollapsed=false'
  )
FROM jsonb_to_recordset($1) AS zone (
  zone_code text, confidence confidence, week_minutes int4multirange, has_event_days boolean, rules jsonb,
  source_text text, last_verified date, geometry jsonb, srid integer
);
