# One application machine. PostgreSQL, Redis, nginx, coturn and Kannel run outside this file.
name: navo

x-image: &image
  image: navo
  env_file: navo.env

x-daemon: &daemon
  <<: *image
  restart: unless-stopped
  stop_grace_period: 20s
  environment:
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9100

x-api: &api
  <<: *daemon
  ulimits:
    nofile: 20000
  healthcheck:
    test:
      - CMD
      - python
      - -c
      - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/ready", timeout=5)

x-worker: &worker
  <<: *daemon
  command: celery --app=navo.worker worker --pool=gevent --concurrency=50

services:
  # Commands: `docker compose run --rm flask db upgrade`.
  flask:
    <<: *image
    build:
      context: ../server
      dockerfile: ../deploy/Dockerfile
    entrypoint: flask --app=navo.wsgi
    profiles: [commands]

  api-1:
    <<: *api
    ports: ["${PRIVATE_IP:-127.0.0.1}:8001:8000", "${PRIVATE_IP:-127.0.0.1}:9101:9100"]
  api-2:
    <<: *api
    ports: ["${PRIVATE_IP:-127.0.0.1}:8002:8000", "${PRIVATE_IP:-127.0.0.1}:9102:9100"]

  worker-1:
    <<: *worker
    ports: ["${PRIVATE_IP:-127.0.0.1}:9111:9100"]
  worker-2:
    <<: *worker
    ports: ["${PRIVATE_IP:-127.0.0.1}:9112:9100"]

  scheduler:
    <<: *daemon
    command: celery --app=navo.worker beat
    ports: ["${PRIVATE_IP:-127.0.0.1}:9121:9100"]
