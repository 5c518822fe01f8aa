-- Splits the street links of borough $1 at zone edges, and numbers the segments along each way.
CREATE TEMPORARY TABLE staged_streets ON COMMIT DROP AS
SELECT
  concat_ws('-', borough_id, 'street', way_id, row_number() OVER along_way) AS id,
  street_name,
  is_red_route,
  parking,
  last_verified,
  part.geometry
FROM street_links AS link
CROSS JOIN LATERAL (
  SELECT array_agg(fraction ORDER BY fraction) AS fractions
  FROM zone_edges AS edge
  CROSS JOIN ST_DumpPoints(ST_Intersection(link.geometry, edge.geometry)) AS crossing
  CROSS JOIN ST_LineLocatePoint(link.geometry, crossing.geom) AS fraction
  WHERE ST_Intersects(link.geometry, edge.geometry)
) AS cuts
CROSS JOIN pg_temp.split_line(link.geometry, fractions) WITH ORDINALITY AS part (geometry, part_number)
WHERE borough_id = $1
WINDOW along_way AS (PARTITION BY way_id ORDER BY link_number, part_number);
