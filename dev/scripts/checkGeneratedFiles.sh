#!/bin/sh
# Fails when server/openapi.json or the app's API types differ from what the server generates.
set -eu

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

server/.venv/bin/python -m hedgerow.openapi "$output_directory/openapi.json"
npx openapi-typescript "$output_directory/openapi.json" --default-non-nullable=false \
  -o "$output_directory/schema.ts" >/dev/null

if ! cmp "$output_directory/openapi.json" server/openapi.json ||
  ! cmp "$output_directory/schema.ts" src/services/api/schema.generated.ts; then
  echo "A generated file is stale. Run: npm run generate:api" >&2
  exit 1
fi
