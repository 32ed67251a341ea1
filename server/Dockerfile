# Build from server/ with --target api, worker or migrate.
FROM golang:1.26-bookworm AS build
RUN apt-get update && apt-get install --yes --no-install-recommends libeccodes-dev pkg-config
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/ ./cmd/api ./cmd/migrate \
    && go build -trimpath -o /output/ ./cmd/worker

# The same Debian release as the build stage, so the worker finds the ecCodes that it was linked with.
FROM debian:bookworm-slim AS runtime
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --no-create-home offing \
    && install --directory --owner offing /var/lib/offing/grid
ENV GRID_DIRECTORY=/var/lib/offing/grid

FROM runtime AS migrate
COPY --from=build /output/migrate /usr/local/bin/
USER 10001
ENTRYPOINT ["migrate"]

FROM runtime AS worker
RUN apt-get update \
    && apt-get install --yes --no-install-recommends libeccodes0 \
    && rm -rf /var/lib/apt/lists/*
COPY --from=build /output/worker /usr/local/bin/
USER 10001
ENTRYPOINT ["worker"]

FROM runtime AS api
COPY --from=build /output/api /usr/local/bin/
USER 10001
EXPOSE 8080
ENTRYPOINT ["api"]
