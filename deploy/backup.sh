#!/usr/bin/env bash
# Usage: DATABASE_URL=... PHOTO_DIR=... backup.sh NEW_FOLDER
# The server can keep running. With photos on S3, leave PHOTO_DIR out and back the bucket up afterwards.
set -euo pipefail
umask 077
folder=${1:?Name a folder that does not exist yet.}
mkdir "$folder"

# The database goes first. A photo is stored before any row names it, so the photos copied next cover the dump.
pg_dump --format custom --file "$folder/database.dump" "${DATABASE_URL:?}"
if [ -n "${PHOTO_DIR:-}" ]; then
  # tar answers 1 when files came or went as it read, which is expected here.
  tar --create --file "$folder/photos.tar" --directory "$PHOTO_DIR" --ignore-failed-read --warning=no-file-changed . || [ $? = 1 ]
fi
touch "$folder/complete"
