#!/usr/bin/env bash
# Parses and lints all Kotlin, including the files that import Android.
set -euo pipefail

ktlint --relative \
  "android/app/src/**/*.kt" \
  "modules/click-engine/android/src/**/*.kt" \
  "test/native/jvm/*.kt"
