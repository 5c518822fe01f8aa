-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  -- Null once the daily limit no longer needs it.
  install_id uuid,
  -- Not a foreign key: a report outlives its segment.
  segment_id text NOT NULL,
  -- The next three are copied from the segment on receipt. Null if an import had already removed it.
  borough_id text,
  street_name text,
  source_text text,
  issue_type text NOT NULL,
  note text NOT NULL,
  -- The phone's time, which is days before received_at for a report that was queued offline.
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);

CREATE INDEX reports_daily_limit_index ON reports (install_id, segment_id) WHERE install_id IS NOT NULL;

-- Down Migration

DROP TABLE reports;
