-- Each store subscription, as its newest event left it.
CREATE TABLE subscriptions (
  id_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  premium_until timestamptz,
  event_id text COLLATE "C" NOT NULL,
  occurred_at timestamptz NOT NULL,
  -- Set when the event named no known user: the row then only holds off older events.
  expires_at timestamptz,
  CHECK ((user_id IS NULL) = (expires_at IS NOT NULL))
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (expires_at) WHERE expires_at IS NOT NULL;
