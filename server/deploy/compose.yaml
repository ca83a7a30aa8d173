# PostgreSQL, Redis, object storage and the mail server run elsewhere; `.env` holds their addresses.
name: vereda

x-server: &server
  image: vereda-server
  pull_policy: never
  env_file: .env
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully

x-readiness: &readiness
  test:
    - CMD
    - python
    - -c
    - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/health/ready")
  interval: 15s
  timeout: 10s
  start_period: 30s

services:
  migrate:
    image: vereda-server
    build: ..
    env_file: .env
    command: flask migrate

  api:
    <<: *server
    healthcheck: *readiness
    stop_grace_period: 35s
    deploy:
      replicas: 2

  stream:
    <<: *server
    command: gunicorn --config deploy/gunicorn_stream.py --bind 0.0.0.0:8000
    healthcheck: *readiness

  push-worker:
    <<: *server
    command: celery --quiet --app wsgi:worker worker --queues push --concurrency 2

  default-worker:
    <<: *server
    command: celery --quiet --app wsgi:worker worker --queues default --concurrency 2

  job-worker:
    <<: *server
    command: celery --quiet --app wsgi:worker worker --queues jobs --concurrency 2

  # Run exactly one.
  beat:
    <<: *server
    command: celery --quiet --app wsgi:worker beat --schedule /tmp/celerybeat-schedule

  proxy:
    image: nginx:1.28-alpine
    restart: unless-stopped
    depends_on:
      api:
        condition: service_healthy
    ports:
      - "443:443"
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?set TLS_DIRECTORY in .env}:/etc/nginx/tls:ro
