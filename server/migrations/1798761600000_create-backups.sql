-- Up Migration
CREATE TABLE backups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders a device's backups even if the clock repeats or moves backwards.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_backup_id text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  schema_version integer NOT NULL,
  nonce bytea NOT NULL,
  ciphertext bytea NOT NULL
);

CREATE INDEX backups_by_device ON backups (device_backup_id, sequence_number DESC);

-- Ciphertext does not compress.
ALTER TABLE backups ALTER COLUMN ciphertext SET STORAGE EXTERNAL;

-- Down Migration
DROP TABLE backups;
