#include <doctest/doctest.h>

#include "tw_codec.h"
#include "tw_plan.h"
#include "wire_format.h"

TEST_CASE(
    "the plan reaches 100 ms ahead at the slowest and the densest setting") {
  for (const WireState& wire_state :
       {WireState{.bpm = 20}, WireState{.mode = kPolyMode, .bpm = 400}}) {
    tw::State state{};
    tw::ErrorMessage error;
    REQUIRE(tw::DecodeState(EncodeState(wire_state), state, error) == TW_OK);
    tw::Plan plan;
    plan.BeginRun(state);
    for (int tick_index = 0; tick_index < 500; ++tick_index) {
      if (tick_index % 7 == 0) plan.ReviseBeats(state);
      REQUIRE(plan.GetLastTick().run_ms - plan.GetFirstTick().run_ms >= 100);
      plan.RemoveFirstTick();
    }
  }
}
