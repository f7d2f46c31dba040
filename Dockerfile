FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
COPY --from=build /tmp/self-service-car-rental-*.tgz /tmp/
RUN npm install --global /tmp/self-service-car-rental-*.tgz \
  && rm -rf /tmp/*.tgz /root/.npm \
  && install -d -o node -m 700 /var/lib/car-rental/photos
USER node
ENV HOST=0.0.0.0 MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["car-rental"]
CMD ["serve"]
