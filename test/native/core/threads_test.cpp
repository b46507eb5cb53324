#include <doctest/doctest.h>

#include <atomic>
#include <thread>

#include "random_state.h"
#include "simulated_host.h"

namespace {

// An engine whose audio thread renders as fast as it can.
class RacingEngine {
 public:
  RacingEngine() {
    StartRun({});
    tw_take_output_command(engine_.get(), 0);
    tw_prepare_output(engine_.get(), 8000);
    audio_thread_ = std::thread([this] {
      float samples[256];
      while (is_open_) {
        tw_render(engine_.get(), samples, 256);
        std::this_thread::yield();
      }
    });
  }

  ~RacingEngine() {
    is_open_ = false;
    audio_thread_.join();
  }

  void StartRun(const WireState& state) {
    tw_start(engine_.get(), EncodeState(state).data(), kWireStateLength);
  }

  void UpdateRun(const WireState& state) {
    tw_update(engine_.get(), EncodeState(state).data(), kWireStateLength);
  }

  void StopRun() { tw_send_signal(engine_.get(), TW_SIGNAL_STOP); }

  std::vector<WireEvent> RunPoll() {
    tw_take_output_command(engine_.get(), 0);
    return ReadAllEvents(engine_.get());
  }

  // Returns the last of the next beat_count beats.
  WireEvent WaitForBeats(int beat_count) {
    while (true) {
      for (const WireEvent& event : RunPoll()) {
        if (event.type == kBeatEvent && --beat_count == 0) return event;
      }
      std::this_thread::yield();
    }
  }

 private:
  EnginePointer engine_ = CreateEngine();
  std::atomic<bool> is_open_{true};
  std::thread audio_thread_;
};

}  // namespace

TEST_CASE_FIXTURE(RacingEngine, "a flood of updates never loses the last one") {
  std::mt19937 random(1);
  for (int round = 1; round <= 10; ++round) {
    for (int update_index = 0; update_index < 2000; ++update_index) {
      WireState state = DrawState(random, 1);
      state.stops_at_end = 0;
      state.has_anchor = 0;
      UpdateRun(state);
      RunPoll();
    }
    UpdateRun({.bpm = 300.0 + round, .subdivision = 3});
    // More than a full event queue plus the longest bar.
    CHECK(WaitForBeats(1200).bpm == 300 + round);
  }
}

TEST_CASE_FIXTURE(RacingEngine,
                  "Stop racing the render reports only its own end") {
  for (int run_id = 2; run_id < 1000; ++run_id) {
    StartRun(
        {.run_id = static_cast<double>(run_id), .mode = kPolyMode, .bpm = 400});
    if (run_id % 10 == 0) WaitForBeats(1);
    StopRun();
    const std::vector<WireEvent> events = RunPoll();
    REQUIRE(events.size() == 1);
    REQUIRE(events[0].type == kStoppedEvent);
    REQUIRE(events[0].run_id == run_id);
  }
}
