-- Up Migration

-- The API's Segment object, serialised when the row is written, so that a tile is a concatenation of rows.
ALTER TABLE segments ADD COLUMN api_json text;

-- By default, rows over 2 kB are compressed, and every tile query would have to decompress them.
ALTER TABLE segments SET (toast_tuple_target = 8160);

-- to_json() of a row emits no whitespace and keeps the column order, unlike jsonb and json_build_object().
-- Properties that vary between neighbours are adjacent, which leaves longer repeats for the compressor.
-- pg_restore empties search_path, so the function keeps its own.
CREATE FUNCTION set_segment_api_json() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
  coordinate_decimals CONSTANT integer := 6;
  -- About 0.3 m. Coordinates compress badly, so vertices that do not change the drawn line are dropped.
  tolerance_degrees CONSTANT float8 := 0.000003;
  simplified_geometry CONSTANT geometry := ST_Simplify(NEW.geometry, tolerance_degrees, true);
BEGIN
  WITH api_rule AS (
    SELECT
      NEW.id AS segment_id,
      rule_number::text AS id,
      rule -> 'kind' AS kind,
      rule -> 'subtype' AS subtype,
      ARRAY(SELECT jsonb_array_elements(rule -> 'days')) AS days,
      rule -> 'start_time' AS start_time,
      rule -> 'end_time' AS end_time,
      rule -> 'price_per_hour_pence' AS price_per_hour_pence,
      rule -> 'price_per_hour_max_pence' AS price_per_hour_max_pence,
      rule -> 'max_stay_min' AS max_stay_min,
      rule -> 'no_return_min' AS no_return_min,
      rule -> 'permit_zone' AS permit_zone,
      rule -> 'valid_from' AS valid_from,
      rule -> 'valid_to' AS valid_to
    FROM jsonb_array_elements(NEW.rules) WITH ORDINALITY AS stored_rule (rule, rule_number)
    ORDER BY rule_number
  ),
  api_segment AS (
    SELECT
      ST_AsGeoJSON(simplified_geometry, coordinate_decimals, options => 0)::json AS geometry,
      NEW.payment_code,
      NEW.space_count,
      NEW.id,
      ARRAY(SELECT to_json(api_rule) FROM api_rule) AS rules,
      NEW.source_text,
      NEW.borough_id,
      NEW.segment_type,
      NEW.zone_code,
      NEW.confidence,
      NEW.last_verified,
      NEW.sources,
      NEW.has_kerb_data,
      NEW.street_name
  )
  SELECT to_json(api_segment) INTO NEW.api_json FROM api_segment;
  RETURN NEW;
END;
$$;

CREATE TRIGGER segments_api_json_trigger
  BEFORE INSERT OR UPDATE ON segments
  FOR EACH ROW EXECUTE FUNCTION set_segment_api_json();

-- Fires the trigger for the rows that already exist.
UPDATE segments SET api_json = NULL;
ALTER TABLE segments ALTER COLUMN api_json SET NOT NULL;

-- Coverage is counted from this index alone, without reading the wide rows.
CREATE INDEX segments_coverage_index ON segments (borough_id, coverage_confidence) WHERE segment_type = 'street';

-- Down Migration

DROP INDEX segments_coverage_index;
DROP FUNCTION set_segment_api_json CASCADE;
ALTER TABLE segments RESET (toast_tuple_target), DROP COLUMN api_json;
