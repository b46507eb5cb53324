#!/usr/bin/env bash
# Runs the Kotlin player, the JNI bridge and the core together on a desktop JVM.
set -euo pipefail

output_directory=build/jvm-bridge
core_directory=modules/click-engine/cpp
host_directory=modules/click-engine/android/src/main
kotlin_directory=$host_directory/java/app/tactwell/clickengine
java_home=$(java -XshowSettings:properties -version 2>&1 | sed -n 's/^ *java.home = //p')
mkdir -p "$output_directory"

clang++ -std=c++20 -O2 -ffp-contract=off -Wall -Wextra -Werror -shared -fPIC \
  -I "$core_directory" -isystem "$java_home/include" -isystem "$java_home/include/linux" \
  "$core_directory"/*.cpp "$host_directory/cpp/tw_engine_jni.cpp" test/native/jvm/*.cpp \
  -o "$output_directory/libclickengine.so"

kotlinc -Werror -include-runtime -d "$output_directory/tests.jar" \
  "$kotlin_directory"/{AudioOutput,Engine,OboeOutput,OutputMonitor,Player,PlayerHost}.kt test/native/jvm/*.kt

java_command=(java -Xcheck:jni --enable-native-access=ALL-UNNAMED
  "-Djava.library.path=$output_directory" -cp "$output_directory/tests.jar")
npx tsx test/native/jvm/runJvmTests.ts "${java_command[@]}"
