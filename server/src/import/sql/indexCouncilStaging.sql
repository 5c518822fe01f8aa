-- Councils draw a zone's edge down the middle of a road, where the OSM centre line crosses it again and again.
-- A margin of 4 m puts such a road wholly inside. Small cells keep the spatial joins fast.
CREATE TEMPORARY TABLE buffered_zones ON COMMIT DROP AS
SELECT zone_id, ST_Buffer(ST_SimplifyPreserveTopology(geometry, 0.5), 4, 'quad_segs=2') AS geometry
FROM staged_zones;

CREATE TEMPORARY TABLE zone_cells ON COMMIT DROP AS
SELECT zone_id, ST_Subdivide(geometry, 32) AS geometry FROM buffered_zones;

CREATE TEMPORARY TABLE zone_edges ON COMMIT DROP AS
SELECT ST_Subdivide(ST_Boundary(geometry), 16) AS geometry FROM buffered_zones;

CREATE INDEX ON zone_cells USING gist (geometry);
CREATE INDEX ON zone_edges USING gist (geometry);
CREATE INDEX ON staged_kerb_records USING gist (geometry);

-- Autovacuum does not analyse temporary tables.
ANALYZE staged_kerb_records (id, zone_code), staged_zones (zone_id, zone_code), zone_cells (zone_id);
