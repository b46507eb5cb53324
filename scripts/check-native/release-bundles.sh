#!/usr/bin/env bash
# Compiles each platform's release bundle to Hermes bytecode, and checks its size and sources.
set -euo pipefail

npx tsx scripts/check-native/checkBundles.ts
