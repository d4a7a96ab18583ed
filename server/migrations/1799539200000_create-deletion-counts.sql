-- Up Migration
CREATE TABLE deletion_counts (
  device_backup_id text PRIMARY KEY,
  deletion_count integer NOT NULL
);

-- Down Migration
DROP TABLE deletion_counts;
