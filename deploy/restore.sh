#!/usr/bin/env bash
# Restores the output of backup.sh into the empty database at DATABASE_URL and UPLOAD_DIRECTORY.
set -euo pipefail

backup_directory="${1:?usage: restore.sh BACKUP_DIRECTORY}"

# In one transaction, a database that already has the tables is left unchanged.
pg_restore --single-transaction --no-owner --dbname "$DATABASE_URL" "$backup_directory/database.dump"
mkdir -p "$UPLOAD_DIRECTORY"
cp -R "$backup_directory/uploads/." "$UPLOAD_DIRECTORY"
