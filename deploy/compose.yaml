name: game-classifieds

services:
  app:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      # Only Caddy can reach the app.
      TRUST_PROXY: '1'
    volumes:
      - data:/data
      - backups:/backups
      - ./site:/site:ro
    init: true
    restart: unless-stopped
    stop_grace_period: 30s

  caddy:
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Copy settings.env to .env, and fill it in}
      APP: app:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    restart: unless-stopped

volumes:
  data:
  backups:
  caddy:
