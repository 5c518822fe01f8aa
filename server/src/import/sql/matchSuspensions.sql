-- Matches each suspended space to the nearest bay within 10 m. A space's id often names a bay that no longer
-- exists, so it counts only for a space that has no bay nearby.
CREATE TEMPORARY TABLE matched_suspensions ON COMMIT DROP AS
SELECT coalesce(nearest_bay.id, named_bay.id) AS record_id, suspension.rules
FROM staged_suspensions AS suspension
LEFT JOIN staged_kerb_records AS named_bay ON named_bay.id = named_bay_id
LEFT JOIN LATERAL (
  SELECT id
  FROM staged_kerb_records AS record
  WHERE segment_type = 'bay' AND ST_DWithin(record.geometry, suspension.geometry, 10)
  ORDER BY ST_Distance(record.geometry, suspension.geometry), id
  LIMIT 1
) AS nearest_bay ON true;
