#!/usr/bin/env bash
# Compiles each platform's release bundle to Hermes bytecode, and checks its size and sources.
set -euo pipefail

output_directory=build/release-bundles
hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc
mkdir -p "$output_directory"

for platform in android ios; do
  bundle=$output_directory/$platform.js
  npx react-native bundle --platform "$platform" --entry-file index.js \
    --dev false --minify false --assets-dest "$output_directory/$platform-assets" \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" >/dev/null
  # As in both release builds, debug information goes to a source map and not into the app.
  "$hermesc" -O -output-source-map -w -emit-binary -out "$bundle.hbc" "$bundle"
  npx tsx scripts/check-native/checkBundle.ts "$bundle.hbc" "$bundle.map"
done
