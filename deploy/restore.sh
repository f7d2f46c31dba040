#!/usr/bin/env bash
# Usage: DATABASE_URL=... PHOTO_DIR=... restore.sh BACKUP_FOLDER
# The database must be empty. If it is not, nothing is changed.
# The service then starts paused, until `car-rental resume` is run.
set -euo pipefail
umask 077
folder=${1:?Name the folder of a backup.}
[ -e "$folder/complete" ] || { echo "$folder is not a complete backup." >&2; exit 1; }
: "${DATABASE_URL:?Set it to an empty database.}"

query() { psql --no-psqlrc --quiet --tuples-only --no-align --dbname "$DATABASE_URL" --command "$1"; }

tables=$(query "select count(*) from pg_tables where schemaname in ('public', 'drizzle')")
[ "$tables" = 0 ] || { echo "The database at DATABASE_URL is not empty. Restore into a new one." >&2; exit 1; }

if [ -e "$folder/photos.tar" ]; then
  mkdir -p "${PHOTO_DIR:?This backup has photos.}"
  tar --extract --file "$folder/photos.tar" --directory "$PHOTO_DIR"
fi
# A server that finds this schema pauses. It is made first, so that the rows are never there without it.
query 'create schema if not exists just_restored'
pg_restore --single-transaction --no-owner --dbname "$DATABASE_URL" "$folder/database.dump"
