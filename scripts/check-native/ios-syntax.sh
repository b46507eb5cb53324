#!/usr/bin/env bash
# Parses the Objective-C, the Swift and the CocoaPods files.
set -euo pipefail

# V8 would spend far longer optimising these grammars than running them.
npx tsx --liftoff-only scripts/check-native/checkSyntax.ts \
  modules/click-engine/ios/* modules/click-engine/*.podspec ios/Tactwell/*.swift ios/Podfile
