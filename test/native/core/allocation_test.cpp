#include <doctest/doctest.h>
#include <sanitizer/allocator_interface.h>

#include <atomic>

#include "simulated_host.h"

namespace {

std::atomic<int> allocation_count{0};

void CountAllocation(const volatile void*, size_t) { ++allocation_count; }
void IgnoreRelease(const volatile void*) {}

}  // namespace

TEST_CASE("the engine allocates once, when it is created") {
  __sanitizer_install_malloc_and_free_hooks(CountAllocation, IgnoreRelease);
  const EnginePointer engine = CreateEngine();
  float samples[480];
  double values[TW_EVENT_BUFFER_LENGTH];
  WireState state{
      .bpm = 400, .has_count_in = 1, .subdivision = 3, .stops_at_end = 0};
  tw_start(engine.get(), EncodeState(state).data(), kWireStateLength);
  tw_take_output_command(engine.get(), 0);
  tw_prepare_output(engine.get(), 48000);
  for (int mode = 0; mode < 4; ++mode) {
    state.mode = state.load_count = mode;
    tw_update(engine.get(), EncodeState(state).data(), kWireStateLength);
    for (int block_index = 0; block_index < 300; ++block_index) {
      tw_take_output_command(engine.get(), 0);
      tw_render(engine.get(), samples, 480);
      tw_report_timestamp(engine.get(), 1e9, 0, true);
      tw_read_events(engine.get(), values, TW_EVENT_BUFFER_LENGTH);
    }
  }
  const int count = allocation_count;
  CHECK(count == 1);
}
