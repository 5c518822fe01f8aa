-- Lists every borough, so that one whose own import fails still appears, without a coverage figure.
INSERT INTO boroughs (id, name, boundary, has_complete_streets)
SELECT id, name, ST_Transform(geometry, 4326), false
FROM staged_boroughs
WHERE id NOT IN (SELECT id FROM boroughs);
