// The native methods of FakeOutput.kt: the two calls that Oboe makes on a
// phone.

#include <jni.h>

#include <vector>

#include "tw_engine.h"

extern "C" {

JNIEXPORT void JNICALL Java_app_tactwell_clickengine_FakeOutput_nativePrepare(
    JNIEnv*, jobject, jlong engine_handle, jdouble sample_rate_hz) {
  tw_prepare_output(reinterpret_cast<TWEngine*>(engine_handle), sample_rate_hz);
}

JNIEXPORT void JNICALL Java_app_tactwell_clickengine_FakeOutput_nativeRender(
    JNIEnv*, jobject, jlong engine_handle, jint frame_count) {
  std::vector<float> samples(frame_count);
  tw_render(reinterpret_cast<TWEngine*>(engine_handle), samples.data(),
            frame_count);
}

}  // extern "C"
