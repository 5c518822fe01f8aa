INSERT INTO staged_boroughs (id, name, geometry)
SELECT id, name, ST_Multi(ST_CollectionExtract(ST_MakeValid(pg_temp.project_geojson(geometry, 4326)), 3))
FROM jsonb_to_recordset($1) AS borough (id text, name text, geometry jsonb);
