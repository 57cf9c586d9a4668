# Built from the repository's root: docker build --file deploy/Dockerfile .
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ca-certificates ffmpeg \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/hypnotherapy-practice-*.tgz /tmp/
RUN npm install --global /tmp/hypnotherapy-practice-*.tgz \
  && npm cache clean --force \
  && install --directory --owner node --mode 700 /data

USER node
WORKDIR /data
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["hypnotherapy-practice"]
CMD ["serve"]
