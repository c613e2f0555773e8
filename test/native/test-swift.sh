#!/usr/bin/env bash
# Lints and parses all the Swift, then compiles and tests the part that needs only Foundation.
# Needs Swift 6 or later on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

source_directories=(frontend/modules/watch-link/ios watch-app/apple/RingbookWatch)

swift format lint --strict --recursive "${source_directories[@]}" watch-app/apple/{Package.swift,Tests}
find "${source_directories[@]}" -name '*.swift' -exec swiftc -parse {} +
swift test --package-path watch-app/apple -Xswiftc -warnings-as-errors
