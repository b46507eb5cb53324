#include <doctest/doctest.h>

#include <cmath>
#include <string>
#include <utility>

#include "simulated_host.h"

namespace {

void CheckRefusal(const double* values, int length, TWResult expected_result) {
  SimulatedHost host;
  host.next_sample_rate_khz = 8;
  host.StartRun();
  host.AdvanceTo(300);
  CHECK(tw_update(host.engine(), values, length) == expected_result);
  CHECK(tw_start(host.engine(), values, length) == expected_result);
  host.AdvanceTo(1200);
  CHECK(host.onset_times_ms == std::vector{100, 600, 1100});
}

}  // namespace

TEST_CASE("a state of the wrong length is refused, and the run continues") {
  CheckRefusal(nullptr, 0, TW_ERROR_STATE_LENGTH);
  CheckRefusal(nullptr, -1, TW_ERROR_STATE_LENGTH);
  for (const int length : {1, kWireStateLength - 1, kWireStateLength + 1}) {
    CheckRefusal(std::vector(length, 1.0).data(), length,
                 TW_ERROR_STATE_LENGTH);
  }
}

TEST_CASE("NaN, infinity or a huge value is refused at any index") {
  for (int index = 0; index < kWireStateLength; ++index) {
    for (const double value : {std::nan(""), HUGE_VAL, -1e10, 1e13}) {
      CAPTURE(index);
      auto values = EncodeState({.bpm = 200});
      values[index] = value;
      CheckRefusal(values.data(), kWireStateLength, TW_ERROR_STATE_VALUE);
    }
  }
}

TEST_CASE("a value just outside its range is refused") {
  const WireState states[] = {
      {.run_id = -1},
      {.mode = -1},
      {.mode = 4},
      {.beats_per_bar = 4, .tempo_unit = 1},
      {.bpm = 19.9},
      {.bpm = 400.1},
      {.beats_per_bar = 0},
      {.beats_per_bar = 33},
      {.beats_per_bar = 3.5},
      {.subdivision = 5},
      {.swing_percent = 49},
      {.swing_percent = 76},
      {.sound = 5},
      {.step = 0},
      {.step = 50.1},
      {.bars_per_step = 65},
      {.pulse_count_a = 0},
      {.pulse_count_b = 17},
      {.amount_percent = 16},
      {.speed = 3},
      {.accents = {3}},
  };
  for (const WireState& state : states) {
    CheckRefusal(EncodeState(state).data(), kWireStateLength,
                 TW_ERROR_STATE_VALUE);
  }
}

TEST_CASE("a refusal names the first invalid field and its value") {
  const std::pair<WireState, std::string> cases[] = {
      {{.bpm = 400.1, .sound = 9}, "bpm is 400.1, expected 20 to 400"},
      {{.beats_per_bar = 3.5}, "meterNum is 3.5, expected an integer"},
      {{.pulse_count_b = HUGE_VAL}, "poly.b is inf, expected 1 to 16"},
  };
  for (const auto& [state, expected_message] : cases) {
    const EnginePointer engine = CreateEngine();
    tw_start(engine.get(), EncodeState(state).data(), kWireStateLength);
    CHECK(tw_describe_error(engine.get()) == expected_message);
  }
}

TEST_CASE("a sample rate outside 8 to 192 kHz is refused") {
  const EnginePointer engine = CreateEngine();
  for (const double sample_rate_hz : {std::nan(""), 0.0, 7999.0, 192001.0}) {
    CHECK(tw_prepare_output(engine.get(), sample_rate_hz) ==
          TW_ERROR_SAMPLE_RATE);
  }
}
