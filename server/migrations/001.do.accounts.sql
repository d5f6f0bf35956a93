CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_verified boolean NOT NULL,
  birth_profile jsonb,
  created_at timestamptz NOT NULL
);

CREATE TABLE guest_profiles (
  device_hash bytea PRIMARY KEY,
  birth_profile jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON guest_profiles (expires_at);

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);
