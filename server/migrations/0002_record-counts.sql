-- Up Migration

-- The usable records of each dataset (streets, zones, orders, ...) at the borough's last import.
-- The next import compares its counts with these to notice a file that lost records.
ALTER TABLE boroughs ADD COLUMN record_counts jsonb NOT NULL DEFAULT '{}';

-- Down Migration

ALTER TABLE boroughs DROP COLUMN record_counts;
