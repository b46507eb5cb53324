#include <doctest/doctest.h>

#include "simulated_host.h"

TEST_CASE_FIXTURE(SimulatedHost,
                  "an event is held until 15 ms before it is heard") {
  latency_ms = 200;
  StartRun();
  AdvanceTo(284);
  CHECK(events.empty());
  AdvanceTo(285);
  CHECK(events.at(0).audio_clock_ms == 100);
  CHECK(events.at(0).heard_uptime_ms == 300);
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "Stop is reported at once and discards unheard beats") {
  latency_ms = 2000;
  StartRun();
  AdvanceTo(1500);
  SendSignal(TW_SIGNAL_STOP);
  CHECK(events.at(0).type == kStoppedEvent);
  AdvanceTo(5000);
  CHECK(events.size() == 1);
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "2 s of latency loses no event of the densest setting") {
  latency_ms = 2000;
  StartRun({.mode = kPolyMode, .bpm = 400});
  AdvanceTo(latency_ms + 100 + 40 * 150 - 16);
  // Each cycle has 17 pulses and a bar line. The last bar line is not yet due.
  CHECK(events.size() == 40 * 18 - 1);
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "the host polls at most 20 times a second at 120 BPM") {
  latency_ms = 40;
  StartRun();
  AdvanceTo(1000);
  poll_count = 0;
  AdvanceTo(11000);
  CHECK(poll_count <= 200);
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "an absent reader blocks no audio and loses no end") {
  next_sample_rate_khz = 8;
  StartRun({.mode = kTrainerMode, .beats_per_bar = 32, .bars_per_step = 64});
  std::vector<float> beat_samples(1200);
  int click_count = 0;
  for (int beat_index = 0; beat_index < 2100; ++beat_index) {
    tw_render(engine(), beat_samples.data(), 1200);
    if (beat_samples[803] != 0) ++click_count;
  }
  CHECK(click_count == 32 * 64);

  ReadAllEvents(engine());
  tw_render(engine(), beat_samples.data(), 1);
  CHECK(ReadAllEvents(engine()).at(0).type == kStoppedEvent);
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "a start with a repeated run id still begins a new run") {
  StartRun();
  AdvanceTo(800);
  StartRun();
  AdvanceTo(900);
  CHECK(onset_times_ms == std::vector{100, 600, 800});
  CHECK(events.back().beat == 1);
}
