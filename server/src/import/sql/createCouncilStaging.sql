-- These last for one borough's transaction. week_minutes counts from Monday 00:00.

CREATE TEMPORARY TABLE staged_zones (
  zone_id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  zone_code text,
  confidence confidence NOT NULL,
  week_minutes int4multirange,
  has_event_days boolean NOT NULL,
  rules jsonb NOT NULL,
  source_text text,
  last_verified date NOT NULL,
  geometry geometry,
  area float8 GENERATED ALWAYS AS (ST_Area(geometry)) STORED
) ON COMMIT DROP;

CREATE TEMPORARY TABLE staged_kerb_records (
  id text PRIMARY KEY,
  segment_type text NOT NULL,
  street_name text,
  zone_code text,
  confidence confidence NOT NULL,
  week_minutes int4multirange,
  rules jsonb NOT NULL,
  space_count integer,
  payment_code text,
  source_text text,
  last_verified date NOT NULL,
  half_depth_metres float8 NOT NULL,
  geometry geometry NOT NULL
) ON COMMIT DROP;

CREATE TEMPORARY TABLE staged_suspensions (
  named_bay_id text NOT NULL,
  rules jsonb NOT NULL,
  geometry geometry
) ON COMMIT DROP;

-- The subtypes of the `unknown` rules that the merge steps add to a bay or line.
CREATE TEMPORARY TABLE unknown_reasons (
  record_id text NOT NULL,
  subtype text NOT NULL
) ON COMMIT DROP;
