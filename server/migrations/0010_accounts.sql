-- Timestamps have millisecond precision, so that a JavaScript Date is an exact pagination key.

CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Apply to both the column and the query: search ignores case and accents.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(public.unaccent('public.unaccent', input));

CREATE TYPE distance_units AS ENUM ('km', 'mi');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  email_verified_at timestamptz(3),
  password_hash text,
  display_name text NOT NULL,
  avatar_photo_id uuid,
  bio text NOT NULL DEFAULT '',
  home_lat double precision,
  home_lng double precision,
  -- Determines the fixed offset of this user's privacy zones. Never leaves the server.
  mask_secret uuid NOT NULL DEFAULT gen_random_uuid(),
  units distance_units NOT NULL DEFAULT 'km',
  hidden boolean NOT NULL DEFAULT false,
  deletion_requested_at timestamptz(3),
  is_active boolean NOT NULL
    GENERATED ALWAYS AS (NOT hidden AND deletion_requested_at IS NULL) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);
-- Partial, so that an address can register again before its deleted account is purged.
CREATE UNIQUE INDEX users_email_index ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX users_inactive_index ON users (id) INCLUDE (hidden) WHERE NOT is_active;
CREATE INDEX users_display_name_index
  ON users USING gin (normalize_search_text(display_name) gin_trgm_ops);

CREATE TYPE sign_in_method AS ENUM ('password', 'code');

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sign_in_method sign_in_method NOT NULL,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TYPE email_code_purpose AS ENUM ('sign_in', 'verification');

CREATE TABLE email_codes (
  email text NOT NULL,
  purpose email_code_purpose NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- The layout that rate-limiter-flexible expects. Keys are hashes.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
