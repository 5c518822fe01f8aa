-- Gives a bay or line `event_day` if one of its zones has event days, and `hours_conflict` if its hours do not
-- cover its zone's.
WITH nearby_zones AS (
  SELECT DISTINCT record.id AS record_id, zone_id, (zone.zone_code = record.zone_code) IS TRUE AS has_same_code
  FROM staged_kerb_records AS record
  JOIN zone_cells AS cell ON ST_DWithin(cell.geometry, record.geometry, 0)
  JOIN staged_zones AS zone USING (zone_id)
),
-- A record can lie outside the zone that it names. A code can have several polygons, with different hours.
named_zones AS (
  SELECT DISTINCT ON (record.id) record.id AS record_id, zone_id
  FROM staged_kerb_records AS record
  JOIN staged_zones AS zone USING (zone_code)
  WHERE NOT EXISTS (SELECT FROM nearby_zones WHERE record_id = record.id AND has_same_code)
  ORDER BY record.id, ST_Distance(zone.geometry, record.geometry), zone_id
),
-- Among several nearby zones, one is confirmed if it has the record's code and reaches it without the margin.
confirmed_zones AS MATERIALIZED (
  SELECT record_id, array_agg(zone_id) AS confirmed_zone_ids
  FROM (SELECT record_id FROM nearby_zones GROUP BY record_id HAVING count(*) > 1) AS ambiguous_record
  JOIN staged_kerb_records AS record ON record.id = record_id
  JOIN staged_zones AS zone ON zone.zone_code = record.zone_code AND ST_DWithin(zone.geometry, record.geometry, 0)
  GROUP BY record_id
),
-- A record's confirmed zones alone set its hours. Without one, every candidate does.
record_zones AS (
  SELECT record_id, zone_id, coalesce(zone_id = ANY (confirmed_zone_ids), true) AS sets_hours
  FROM nearby_zones
  LEFT JOIN confirmed_zones USING (record_id)
  UNION ALL
  SELECT record_id, zone_id, true FROM named_zones
)
INSERT INTO unknown_reasons (record_id, subtype)
SELECT record_id, reason.subtype
FROM record_zones
JOIN staged_zones AS zone USING (zone_id)
JOIN staged_kerb_records AS record ON record.id = record_id
CROSS JOIN LATERAL (
  VALUES
    ('event_day', zone.has_event_days),
    (
      'hours_conflict',
      sets_hours
        AND NOT record.week_minutes @> zone.week_minutes
        -- That rule already explains the hours that the record leaves out.
        AND NOT record.rules @> '[{"subtype": "unstated_hours"}]'
    )
) AS reason (subtype, is_present)
WHERE reason.is_present;
