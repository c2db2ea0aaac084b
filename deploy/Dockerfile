# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/dist dist
COPY deploy/backup.sh /usr/local/bin/game-classifieds-backup
RUN ln -s /app/dist/server/cli.js /usr/local/bin/game-classifieds && install -d -o node -g node /data /backups
USER 1000
ENV DATA_DIR=/data HOST=0.0.0.0
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(answer => process.exit(answer.ok ? 0 : 1))"]
CMD ["game-classifieds", "serve"]
