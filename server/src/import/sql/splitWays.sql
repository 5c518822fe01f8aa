-- Splits the ways at junctions and borough edges, and assigns each link to the borough that holds its midpoint.
-- It runs once for all boroughs, so that neighbours agree on where a way is cut.

CREATE INDEX ON staged_ways USING gist (geometry);

CREATE TEMPORARY TABLE boroughs_near_ways AS
SELECT id, geometry
FROM staged_boroughs
WHERE geometry && (SELECT ST_Extent(geometry)::geometry FROM staged_ways);

CREATE TEMPORARY TABLE borough_cells AS
SELECT id AS borough_id, ST_Subdivide(geometry, 32) AS geometry FROM boroughs_near_ways;

CREATE INDEX ON borough_cells USING gist (geometry);

CREATE TEMPORARY TABLE street_links AS
WITH vertices AS (
  SELECT
    way_id,
    ST_M(vertex.geom) AS fraction,
    count(*) OVER (PARTITION BY ST_X(vertex.geom), ST_Y(vertex.geom)) AS use_count
  FROM staged_ways, ST_DumpPoints(ST_AddMeasure(geometry, 0, 1)) AS vertex
),
borough_edges AS MATERIALIZED (
  SELECT ST_Subdivide(ST_Boundary(geometry), 8) AS geometry FROM boroughs_near_ways
),
cuts AS (
  SELECT way_id, fraction FROM vertices WHERE use_count > 1 AND fraction > 0 AND fraction < 1
  UNION ALL
  SELECT way_id, ST_LineLocatePoint(way.geometry, crossing.geom)
  FROM borough_edges AS edge
  JOIN staged_ways AS way ON ST_Intersects(edge.geometry, way.geometry)
  CROSS JOIN ST_DumpPoints(ST_Intersection(edge.geometry, way.geometry)) AS crossing
),
cuts_by_way AS (
  SELECT way_id, array_agg(fraction ORDER BY fraction) AS fractions FROM cuts GROUP BY way_id
)
SELECT borough_id, way_id, link.link_number, street_name, is_red_route, parking, last_verified, link.geometry
FROM staged_ways AS way
LEFT JOIN cuts_by_way USING (way_id)
CROSS JOIN pg_temp.split_line(way.geometry, fractions) WITH ORDINALITY AS link (geometry, link_number)
CROSS JOIN ST_LineInterpolatePoint(link.geometry, 0.5) AS midpoint
CROSS JOIN LATERAL (
  SELECT borough_id
  FROM borough_cells AS cell
  WHERE ST_Intersects(cell.geometry, midpoint)
  ORDER BY borough_id
  LIMIT 1
) AS borough
WHERE ST_Length(way.geometry) > 0;

CREATE INDEX ON street_links (borough_id);
