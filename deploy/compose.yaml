# One machine with the server, PostgreSQL, coturn and an HTTPS proxy. See docs/server.md.
name: hypnotherapy-practice

services:
  server:
    image: hypnotherapy-practice
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: practice.env
    environment:
      DATABASE_URL: postgres://practice:${POSTGRES_PASSWORD:?pass --env-file practice.env}@database/practice
      # Only the proxy can reach the server, over Compose's private network.
      TRUSTED_PROXIES: uniquelocal
    volumes:
      - media:/data
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped

  database:
    image: postgres:17-bookworm
    environment:
      POSTGRES_USER: practice
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - records:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=practice]
      interval: 5s
      retries: 12
    restart: unless-stopped

  proxy:
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL}
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

  relay:
    image: coturn/coturn:4.6
    # A relay needs hundreds of UDP ports, and its callers' real addresses.
    network_mode: host
    # It reads its secret as root, and then gives that up.
    user: root
    command: [-c, /etc/coturn/turnserver.conf, --proc-user=nobody, --proc-group=nogroup]
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro
    restart: unless-stopped

volumes:
  certificates:
  media:
  records:
