-- Up Migration

-- Ascending, so that max() returns the best confidence.
CREATE TYPE confidence AS ENUM ('none', 'low', 'medium', 'high');

-- Exactly one row. Each import transaction increments version, which invalidates the API's caches.
CREATE TABLE dataset (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version integer NOT NULL DEFAULT 0,
  is_sample boolean NOT NULL DEFAULT false,
  -- Identifies the data directory and its files as of the last complete import.
  fingerprint text
);

INSERT INTO dataset DEFAULT VALUES;

CREATE TABLE boroughs (
  id text PRIMARY KEY,
  name text NOT NULL,
  boundary geometry(MultiPolygon, 4326) NOT NULL,
  has_complete_streets boolean NOT NULL DEFAULT true,
  -- An array of the API's DataSource objects.
  sources jsonb NOT NULL DEFAULT '[]',
  permit_zones text[] NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE segments (
  id text PRIMARY KEY,
  borough_id text NOT NULL REFERENCES boroughs ON DELETE CASCADE,
  segment_type text NOT NULL CHECK (segment_type IN ('street', 'bay', 'line')),
  street_name text,
  geometry geometry(LineString, 4326) NOT NULL,
  zone_code text,
  confidence confidence NOT NULL,
  -- On a street, the best confidence among itself and the bays and lines along it. Null on a bay or line.
  coverage_confidence confidence,
  last_verified date NOT NULL,
  sources text[] NOT NULL,
  has_kerb_data boolean NOT NULL DEFAULT false,
  space_count integer,
  payment_code text,
  source_text text,
  -- An array of the API's Rule objects with every property except id and segment_id.
  rules jsonb NOT NULL DEFAULT '[]'
);

CREATE INDEX segments_geometry_index ON segments USING gist (geometry);
CREATE INDEX segments_borough_id_index ON segments (borough_id);

-- Down Migration

DROP TABLE segments, boroughs, dataset;
DROP TYPE confidence;
