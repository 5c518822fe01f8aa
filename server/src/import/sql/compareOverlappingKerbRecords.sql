-- Gives `hours_conflict` to both of two records with different rules on the same stretch of kerb.
WITH neighbours AS MATERIALIZED (
  SELECT
    ARRAY[first.id, second.id] AS record_ids,
    first.geometry AS first_line,
    second.geometry AS second_line,
    tolerance
  FROM staged_kerb_records AS first
  -- 4 m is the largest tolerance, and a constant lets the join use the index.
  JOIN staged_kerb_records AS second ON first.id < second.id AND ST_DWithin(first.geometry, second.geometry, 4)
  -- A line drawn at the kerb is half a bay's depth from the bay's centre line. The opposite kerb is farther.
  CROSS JOIN greatest(1.5, first.half_depth_metres + 0.5, second.half_depth_metres + 0.5) AS tolerance
  WHERE first.rules <> second.rules AND ST_Distance(first.geometry, second.geometry) <= tolerance
),
-- They must share 2 m, or most of a shorter record. The buffer's flat ends exclude records that merely touch.
overlapping_pairs AS MATERIALIZED (
  SELECT record_ids
  FROM neighbours
  WHERE ST_Length(ST_Intersection(second_line, ST_Buffer(first_line, tolerance, 'endcap=flat quad_segs=2')))
    > least(2, ST_Length(first_line) * 0.75, ST_Length(second_line) * 0.75)
)
INSERT INTO unknown_reasons (record_id, subtype)
SELECT unnest(record_ids), 'hours_conflict'
FROM overlapping_pairs
CROSS JOIN LATERAL (
  SELECT range_intersect_agg(valid_dates) AS shared_dates
  FROM (
    -- Reversed dates are a mistake, so such a record may apply on any date.
    SELECT range_agg(CASE WHEN valid_to < valid_from THEN '(,)' ELSE daterange(valid_from, valid_to, '[]') END)
      AS valid_dates
    FROM staged_kerb_records
    LEFT JOIN jsonb_to_recordset(rules) AS rule (valid_from date, valid_to date) ON true
    WHERE id = ANY (record_ids)
    GROUP BY id
  ) AS record
) AS pair
-- An order and its successor do not conflict, nor do two that overlapped only before the import date, $1.
WHERE shared_dates && daterange($1, NULL);
