#include <doctest/doctest.h>

#include "simulated_host.h"

TEST_CASE("a run mixes if the setting is on or another app is playing") {
  for (const bool is_setting_on : {false, true}) {
    for (const bool is_other_playing : {false, true}) {
      SimulatedHost host;
      host.SendSignal(is_other_playing ? TW_SIGNAL_OTHER_AUDIO_PLAYING
                                       : TW_SIGNAL_OTHER_AUDIO_SILENT);
      host.StartRun({.mixes_with_others = is_setting_on ? 1.0 : 0.0});
      CHECK(tw_is_mixing(host.engine()) == (is_setting_on || is_other_playing));
    }
  }
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "a change of the setting leaves the current run alone") {
  StartRun();
  UpdateRun({.mixes_with_others = 1});
  SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  CHECK_FALSE(tw_is_mixing(engine()));
}

TEST_CASE_FIXTURE(
    SimulatedHost,
    "a start that must mix replaces an idle output before it sounds") {
  StartRun();
  SendSignal(TW_SIGNAL_STOP);
  AdvanceTo(1000);
  SendSignal(TW_SIGNAL_OTHER_AUDIO_PLAYING);
  StartRun();
  AdvanceTo(1200);
  CHECK(commands.back() == TimedCommand{1000, TW_OUTPUT_REOPEN});
  CHECK(onset_times_ms == std::vector{1100});
}

TEST_CASE("an output that opened beside music mixes until it closes") {
  for (const int idle_ms : {29000, 31000}) {
    SimulatedHost host;
    host.SendSignal(TW_SIGNAL_OTHER_AUDIO_PLAYING);
    host.StartRun();
    host.SendSignal(TW_SIGNAL_STOP);
    host.AdvanceTo(idle_ms);
    host.SendSignal(TW_SIGNAL_OTHER_AUDIO_SILENT);
    host.StartRun();
    CHECK(tw_is_mixing(host.engine()) == (idle_ms < 30000));
  }
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "an idle output stays silent if the session is refused") {
  StartRun();
  SendSignal(TW_SIGNAL_STOP);
  AdvanceTo(1000);
  tw_start(engine(), EncodeState({}).data(), kWireStateLength);
  AdvanceTo(1020);
  SendSignal(TW_SIGNAL_SESSION_REFUSED);
  AdvanceTo(2000);
  CHECK(onset_times_ms.empty());
}
