#!/usr/bin/env bash
# Lints all the Kotlin, then compiles and tests the part that needs no Android SDK.
# Needs kotlinc, ktlint and java on PATH. JUNIT_CLASSPATH overrides the location of JUnit 4.
set -euo pipefail
cd "$(dirname "$0")/../../frontend/modules/watch-link/android"

junit_classpath=${JUNIT_CLASSPATH:-$(dpkg --listfiles junit4 | grep '/java/junit4\.jar$')}
core_package=uk.ringbook.watchlink.core
core_path=java/${core_package//.//}
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'src/**/*.kt'

# React Native builds with Kotlin 2.1.
kotlinc "src/main/$core_path" "src/test/$core_path" -language-version 2.1 -api-version 2.1 -Werror \
  -classpath "$junit_classpath" -include-runtime -d "$output_directory/tests.jar"

test_classes=()
for test_file in "src/test/$core_path"/*Test.kt; do
  test_classes+=("$core_package.$(basename "$test_file" .kt)")
done
java -classpath "$output_directory/tests.jar:$junit_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
