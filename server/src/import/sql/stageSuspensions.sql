INSERT INTO staged_suspensions (named_bay_id, rules, geometry)
SELECT named_bay_id, rules, ST_Centroid(pg_temp.project_geojson(geometry, 4326))
FROM jsonb_to_recordset($1) AS suspension (named_bay_id text, rules jsonb, geometry jsonb);
