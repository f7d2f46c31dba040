# Copy backend/.env.example to deploy/.env, fill it in, and add POSTGRES_PASSWORD (letters and digits).
# Compose expands a $ in that file, so put a value that has one in single quotes.
name: car-rental

x-server: &server
  build: ..
  env_file: .env
  environment:
    - DATABASE_URL=postgres://rental:${POSTGRES_PASSWORD:?}@database/rental
    # With S3_ENDPOINT set, this gets another name, so that only S3 is set.
    - ${S3_ENDPOINT:+UNUSED_}PHOTO_DIR=/var/lib/car-rental/photos
    # nginx reaches the container from Docker's own address. The port is published to this machine only.
    - TRUSTED_PROXIES=${TRUSTED_PROXIES:-1}
    # With METRICS_PORT set, other containers on this network can read the metrics. That port is not published.
    - METRICS_HOST=0.0.0.0

# The database has no port on the host, so the scripts run beside it, with its own version of pg_dump:
#   docker compose run --rm backup /backups/$(date +%F)
x-script: &script
  image: postgres:17
  profiles: [scripts]
  environment:
    - DATABASE_URL=postgres://rental:${POSTGRES_PASSWORD:?}@database/rental
    - ${S3_ENDPOINT:+UNUSED_}PHOTO_DIR=/photos
  volumes:
    - .:/deploy:ro
    - /backups:/backups
    - photos:/photos
  depends_on:
    database:
      condition: service_healthy

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: rental
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username rental
      interval: 2s
      retries: 30

  migrate:
    <<: *server
    command: migrate
    depends_on:
      database:
        condition: service_healthy

  server:
    <<: *server
    restart: unless-stopped
    stop_grace_period: 35s
    mem_limit: 1g
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - photos:/var/lib/car-rental/photos
    depends_on:
      migrate:
        condition: service_completed_successfully

  backup:
    <<: *script
    entrypoint: [bash, /deploy/backup.sh]

  restore:
    <<: *script
    entrypoint: [bash, /deploy/restore.sh]

volumes:
  database:
  photos:
