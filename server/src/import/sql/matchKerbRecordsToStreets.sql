-- Finds the streets that have bays or lines along them. Each record is sampled about every 20 m, away from its
-- ends, where a side street may be nearer. A sample belongs to the nearest street within 20 m, but to one with the
-- record's own street name first.

CREATE INDEX ON staged_streets USING gist (geometry);

CREATE TEMPORARY TABLE streets_with_kerb_data ON COMMIT DROP AS
WITH samples AS MATERIALIZED (
  SELECT
    street_name,
    confidence,
    ST_LineInterpolatePoint(geometry, (sample_number - 0.5) / sample_count) AS geometry
  FROM staged_kerb_records
  CROSS JOIN ceil(ST_Length(geometry) / 20) AS sample_count
  CROSS JOIN generate_series(1, sample_count::integer) AS sample_number
)
SELECT nearest_street.id, max(sample.confidence) AS kerb_confidence
FROM samples AS sample
CROSS JOIN LATERAL (
  SELECT id
  FROM staged_streets AS street
  WHERE ST_DWithin(street.geometry, sample.geometry, 20)
  ORDER BY
    (lower(street.street_name) = lower(sample.street_name)) IS NOT TRUE,
    ST_Distance(street.geometry, sample.geometry),
    id
  LIMIT 1
) AS nearest_street
GROUP BY nearest_street.id;
