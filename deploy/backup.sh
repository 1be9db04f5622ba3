#!/usr/bin/env bash
# Copies the database at DATABASE_URL and the files in UPLOAD_DIRECTORY into a new directory.
set -euo pipefail
umask 077

output_directory="${1:?usage: backup.sh OUTPUT_DIRECTORY}"
mkdir "$output_directory"
mkdir -p "$UPLOAD_DIRECTORY"

# A photo's files are written before its row, so this order never saves a row without its files.
pg_dump --format custom --dbname "$DATABASE_URL" --file "$output_directory/database.dump"
cp -R "$UPLOAD_DIRECTORY" "$output_directory/uploads"
