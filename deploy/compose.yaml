# Runs everything but nginx, which stays on the host with the certificate.
name: gatepost

x-gatepost: &gatepost
  build: { context: ../apps/api, dockerfile: ../../deploy/Dockerfile }
  env_file: .env
  environment:
    DATABASE_URL: postgresql://gatepost:${POSTGRES_PASSWORD:?}@postgres/gatepost
    REDIS_URL: redis://redis:6379/0
    BIND_ADDRESS: 0.0.0.0:8000
  volumes:
    - files:/var/lib/gatepost
    - ./gunicorn.conf.py:/etc/gatepost/gunicorn.conf.py:ro
  ulimits: { nofile: 20000 }
  restart: unless-stopped
  # Longer than gunicorn's graceful_timeout and a sender's network timeout.
  stop_grace_period: 30s
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  migrate:
    <<: *gatepost
    command: gatepost migrate
    restart: "no"
    depends_on:
      postgres: { condition: service_healthy }
  api:
    <<: *gatepost
    command: gunicorn --config /etc/gatepost/gunicorn.conf.py
    ports: ["127.0.0.1:8000:8000"]
  worker:
    <<: *gatepost
    command: celery --app gatepost.wsgi:celery worker --concurrency 4
  beat:
    <<: *gatepost
    command: celery --app gatepost.wsgi:celery beat
  postgres:
    image: postgres:15
    environment: { POSTGRES_USER: gatepost, POSTGRES_PASSWORD: "${POSTGRES_PASSWORD:?}" }
    healthcheck:
      { test: pg_isready --host 127.0.0.1 --username gatepost, interval: 2s, retries: 30 }
    volumes: ["database:/var/lib/postgresql/data"]
    restart: unless-stopped
  redis:
    image: redis:7
    restart: unless-stopped

volumes:
  database:
  files:
