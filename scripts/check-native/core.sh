#!/usr/bin/env bash
# Lints the C++ core, then runs its host tests under the sanitizers.
set -euo pipefail
cd "$(dirname "$0")/../.."

core_directory="$PWD/modules/click-engine/cpp"
test_directory="$PWD/test/native/core"
flags=(-std=c++20 -O1 -g -ffp-contract=off -Wall -Wextra -Wpedantic -Wshadow -Werror -I"$core_directory"
  -DCONTRACT_FIXTURE_PATH="\"$PWD/test/fixtures/engine-contract.json\"")

clang-format --dry-run --Werror "$core_directory"/* "$test_directory"/*
printf '%s\0' "$core_directory"/*.cpp |
  xargs -0 -P "$(nproc)" -I{} clang-tidy --quiet {} -- "${flags[@]}" -fno-caret-diagnostics

for sanitizers in address,undefined thread; do
  output_directory="build/check-native/core/$sanitizers"
  rm -rf "$output_directory"
  mkdir -p "$output_directory"
  (
    cd "$output_directory"
    printf '%s\0' "$test_directory"/*.cpp "$core_directory"/*.cpp |
      xargs -0 -P "$(nproc)" -n 1 clang++ -c "${flags[@]}" -D_GLIBCXX_ASSERTIONS \
        -fsanitize="$sanitizers" -fno-sanitize-recover=all
    clang++ -fsanitize="$sanitizers" -pthread ./*.o -o core_tests
    echo "Sanitizers: $sanitizers"
    ./core_tests --no-intro
  )
done
