-- One row for each use of a counter. A counter is a keyed hash of a quota and whom it counts.
CREATE TABLE quota_uses (
  counter bytea NOT NULL,
  lease_id uuid NOT NULL,
  -- Null while the work is under way; expires_at is then the end of the lease.
  used_at timestamptz,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (counter, lease_id)
);
CREATE INDEX ON quota_uses (expires_at);

-- The day's reading, under a key that only the phone can supply.
CREATE TABLE sealed_readings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  digest bytea NOT NULL,
  sealed bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sealed_readings (expires_at);
