#!/usr/bin/env bash
# Usage: DATABASE_URL=... PHOTO_DIR=... backup.sh NEW_FOLDER
# The server can keep running. With photos on S3, leave PHOTO_DIR out and back the bucket up afterwards.
set -euo pipefail
umask 077
folder=${1:?Name a folder that does not exist yet.}
: "${DATABASE_URL:?Set it to the database to back up.}"
[ ! -e "$folder" ] || { echo "$folder exists already. Name a new folder." >&2; exit 1; }
[ -d "${PHOTO_DIR:-/}" ] || { echo "PHOTO_DIR, $PHOTO_DIR, is not a folder." >&2; exit 1; }
mkdir -p "$folder"

# The database goes first. A photo is stored before any row names it, so the photos copied next cover the dump.
pg_dump --format custom --exclude-schema just_restored --file "$folder/database.dump" "$DATABASE_URL"
if [ -n "${PHOTO_DIR:-}" ]; then
  # tar answers 1 when files came or went as it read, which is expected here.
  tar --create --file "$folder/photos.tar" --directory "$PHOTO_DIR" --ignore-failed-read --warning=no-file-changed . || [ $? = 1 ]
fi
touch "$folder/complete"
