#!/usr/bin/env bash
# Usage: DATABASE_URL=... PHOTO_DIR=... restore.sh BACKUP_FOLDER
# The database must be empty. If it is not, nothing is changed.
set -euo pipefail
umask 077
folder=${1:?Name the folder of a backup.}
[ -e "$folder/complete" ] || { echo "$folder is not a complete backup." >&2; exit 1; }
[ ! -e "$folder/photos.tar" ] || mkdir -p "${PHOTO_DIR:?This backup has photos.}"

pg_restore --single-transaction --no-owner --dbname "${DATABASE_URL:?}" "$folder/database.dump"
if [ -e "$folder/photos.tar" ]; then
  tar --extract --file "$folder/photos.tar" --directory "$PHOTO_DIR"
fi
