-- Gives `hours_conflict` to both of two records with different rules on the same stretch of kerb.
-- A bay's centre line is about 1 m from a line drawn at the kerb, and over 3 m from the opposite bay's, so
-- "the same kerb" is within 1.5 m. The buffer's flat ends exclude records that merely touch end to end.
WITH neighbours AS MATERIALIZED (
  SELECT first.id AS first_id, second.id AS second_id, first.geometry AS first_line, second.geometry AS second_line
  FROM staged_kerb_records AS first
  JOIN staged_kerb_records AS second ON first.id < second.id AND ST_DWithin(first.geometry, second.geometry, 1.5)
  WHERE first.rules <> second.rules
),
overlapping_pairs AS MATERIALIZED (
  SELECT ARRAY[first_id, second_id] AS record_ids
  FROM neighbours
  WHERE ST_Length(ST_Intersection(second_line, ST_Buffer(first_line, 1.5, 'endcap=flat quad_segs=2')))
    > least(2, ST_Length(first_line) * 0.75, ST_Length(second_line) * 0.75)
)
INSERT INTO unknown_reasons (record_id, subtype)
SELECT unnest(record_ids), 'hours_conflict'
FROM overlapping_pairs
CROSS JOIN LATERAL (
  SELECT range_intersect_agg(valid_dates) AS shared_dates
  FROM (
    SELECT range_agg(daterange(valid_from, CASE WHEN valid_to < valid_from THEN NULL ELSE valid_to END, '[]')) AS valid_dates
    FROM staged_kerb_records
    LEFT JOIN jsonb_to_recordset(rules) AS rule (valid_from date, valid_to date) ON true
    WHERE id = ANY (record_ids)
    GROUP BY id
  ) AS record
) AS pair
-- An order and its successor do not conflict, nor do two that overlapped only before the import date, $1.
WHERE shared_dates && daterange($1, NULL);
