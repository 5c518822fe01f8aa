-- These last for the whole import. Staged geometry is in EPSG:27700, whose unit is the metre.

CREATE TEMPORARY TABLE staged_boroughs (
  id text PRIMARY KEY,
  name text NOT NULL,
  geometry geometry NOT NULL
);

CREATE TEMPORARY TABLE staged_ways (
  way_id bigint PRIMARY KEY,
  street_name text,
  is_red_route boolean NOT NULL,
  -- The result of parseOsmParkingTags(), or null.
  parking jsonb,
  last_verified date NOT NULL,
  geometry geometry NOT NULL
);

CREATE FUNCTION pg_temp.project_geojson(geojson jsonb, srid integer) RETURNS geometry LANGUAGE sql STABLE AS $$
  SELECT ST_Transform(ST_SetSRID(ST_Force2D(ST_GeomFromGeoJSON(geojson::text)), srid), 27700)
$$;

-- Cuts a line at ascending fractions of its length. A cut that would leave a sliver is ignored.
CREATE FUNCTION pg_temp.split_line(line geometry, fractions float8[]) RETURNS SETOF geometry
LANGUAGE plpgsql IMMUTABLE ROWS 2 AS $$
DECLARE
  min_length_metres CONSTANT float8 := 10;
  min_fraction CONSTANT float8 := min_length_metres / ST_Length(line);
  start_fraction float8 := 0;
  fraction float8;
BEGIN
  IF fractions IS NULL THEN
    RETURN NEXT line;
    RETURN;
  END IF;

  FOREACH fraction IN ARRAY fractions LOOP
    IF fraction - start_fraction >= min_fraction AND 1 - fraction >= min_fraction THEN
      RETURN NEXT ST_LineSubstring(line, start_fraction, fraction);
      start_fraction := fraction;
    END IF;
  END LOOP;
  RETURN NEXT ST_LineSubstring(line, start_fraction, 1);
END;
$$;
