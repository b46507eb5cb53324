#include <doctest/doctest.h>

#include <utility>

#include "random_state.h"
#include "simulated_host.h"

namespace {

void ApplyRandomAction(SimulatedHost& host, std::mt19937& random, int& run_id) {
  const int action = DrawInteger(random, 0, 19);
  if (action < 3) {
    host.StartRun(DrawState(random, ++run_id));
  } else if (action < 9) {
    host.UpdateRun(DrawState(random, run_id));
  } else if (action < 12) {
    host.next_sample_rate_khz =
        DrawInteger(random, 8, DrawInteger(random, 8, 192));
    host.latency_ms = DrawInteger(random, 0, 300);
    host.SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  } else if (action < 16) {
    constexpr TWSignal kSignals[] = {TW_SIGNAL_STOP, TW_SIGNAL_INTERRUPTED,
                                     TW_SIGNAL_APP_FOREGROUND,
                                     TW_SIGNAL_APP_BACKGROUND};
    host.SendSignal(kSignals[action - 12]);
  } else if (action == 16) {
    host.failing_open_count = DrawInteger(random, 1, 2);
  } else if (action == 17) {
    host.is_stalled = true;
  } else if (action == 18) {
    host.latency_ms = DrawInteger(random, 0, 300);
    host.SendSignal(TW_SIGNAL_OUTPUT_GAP);
  }
  if (DrawInteger(random, 0, 2) > 0)
    host.AdvanceTo(host.now_ms() + DrawInteger(random, 1, 900));
}

bool IsRunEnd(const WireEvent& event) { return event.type >= kStoppedEvent; }

void CheckEventOrder(const std::vector<WireEvent>& events) {
  for (size_t index = 1; index < events.size(); ++index) {
    const WireEvent& previous = events[index - 1];
    const WireEvent& event = events[index];
    REQUIRE(event.run_id >= previous.run_id);
    if (event.run_id > previous.run_id) continue;
    REQUIRE_FALSE(IsRunEnd(previous));
    if (!IsRunEnd(event))
      REQUIRE(event.audio_clock_ms >= previous.audio_clock_ms);
  }
}

void CheckNoBeatRepeats(const std::vector<WireEvent>& events) {
  WireEvent previous{};
  for (const WireEvent& event : events) {
    if (event.type != kBeatEvent || event.sub != 0 || event.voice != 0)
      continue;
    if (event.run_id == previous.run_id) {
      REQUIRE(std::pair(event.bar, event.beat) >
              std::pair(previous.bar, previous.beat));
    }
    previous = event;
  }
}

}  // namespace

TEST_CASE("random lifecycle sequences keep every invariant") {
  for (int seed = 1; seed <= 40; ++seed) {
    CAPTURE(seed);
    std::mt19937 random(seed);
    SimulatedHost host;
    int run_id = 1;
    host.StartRun(DrawState(random, run_id));
    for (int step = 0; step < 100; ++step) {
      ApplyRandomAction(host, random, run_id);
      const bool has_reported_end = !host.events.empty() &&
                                    IsRunEnd(host.events.back()) &&
                                    host.events.back().run_id == run_id;
      REQUIRE(host.is_playing() != has_reported_end);
      const bool is_idle = !host.is_playing() && !host.is_output_open();
      REQUIRE((tw_get_poll_delay_ms(host.engine()) < 0) == is_idle);
    }
    CheckEventOrder(host.events);
    CheckNoBeatRepeats(host.events);
    CHECK(host.peak > 0);
    CHECK(host.peak < 1);

    host.SendSignal(TW_SIGNAL_STOP);
    host.SendSignal(TW_SIGNAL_APP_BACKGROUND);
    host.AdvanceTo(host.now_ms() + 300);
    CHECK_FALSE(host.is_output_open());
  }
}
