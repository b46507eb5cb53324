#!/usr/bin/env bash
# Runs every check in scripts/check-native/ from the repository root.
set -euo pipefail
cd "$(dirname "$0")/.."

for check in scripts/check-native/*.sh; do
  echo "== $check"
  bash "$check"
done
