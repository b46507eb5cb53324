#include <doctest/doctest.h>

#include <algorithm>
#include <utility>

#include "simulated_host.h"

namespace {

// At 1000 ms, after the beats at 100 and 600 ms, with its records cleared.
struct PlayingHost : SimulatedHost {
  PlayingHost() {
    StartRun();
    AdvanceTo(1000);
    commands.clear();
    events.clear();
    onset_times_ms.clear();
  }

  void CheckOnlyEvent(double expected_type) const {
    REQUIRE(events.size() == 1);
    CHECK(events[0].type == expected_type);
  }
};

}  // namespace

TEST_CASE_FIXTURE(PlayingHost,
                  "the output closes 30 s after Stop, and polling ends") {
  SendSignal(TW_SIGNAL_STOP);
  AdvanceTo(40000);
  CHECK(commands == Commands{{31000, TW_OUTPUT_CLOSE}});
  CHECK(tw_get_poll_delay_ms(engine()) < 0);
}

TEST_CASE_FIXTURE(PlayingHost,
                  "Play before the idle timeout keeps the output open") {
  SendSignal(TW_SIGNAL_STOP);
  AdvanceTo(30000);
  StartRun();
  AdvanceTo(40000);
  CHECK(commands.empty());
  CHECK(onset_times_ms.at(0) == 30000);
}

TEST_CASE_FIXTURE(PlayingHost, "playback continues in the background") {
  SendSignal(TW_SIGNAL_APP_BACKGROUND);
  AdvanceTo(41000);
  CHECK(commands.empty());
  CHECK(onset_times_ms.size() == 80);
}

TEST_CASE_FIXTURE(PlayingHost,
                  "Stop in the background closes after the last click's tail") {
  SendSignal(TW_SIGNAL_APP_BACKGROUND);
  SendSignal(TW_SIGNAL_STOP);
  AdvanceTo(2000);
  CHECK(commands == Commands{{1300, TW_OUTPUT_CLOSE}});
}

TEST_CASE(
    "an idle output closes without an event when the app loses it or leaves") {
  for (const TWSignal signal :
       {TW_SIGNAL_INTERRUPTED, TW_SIGNAL_OUTPUT_DISCONNECTED,
        TW_SIGNAL_OUTPUT_STOPPED, TW_SIGNAL_APP_BACKGROUND}) {
    PlayingHost host;
    host.SendSignal(TW_SIGNAL_STOP);
    host.AdvanceTo(2000);
    host.SendSignal(signal);
    CHECK(host.commands == Commands{{2000, TW_OUTPUT_CLOSE}});
    host.CheckOnlyEvent(kStoppedEvent);
  }
}

TEST_CASE_FIXTURE(PlayingHost, "nothing resumes after an interruption") {
  SendSignal(TW_SIGNAL_INTERRUPTED);
  SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  SendSignal(TW_SIGNAL_APP_FOREGROUND);
  UpdateRun({.bpm = 90});
  AdvanceTo(5000);
  CHECK(commands == Commands{{1000, TW_OUTPUT_CLOSE}});
  CheckOnlyEvent(kInterruptedEvent);
}

TEST_CASE("a reopen at another sample rate keeps the tempo and the position") {
  for (const int sample_rate_khz : {8, 16, 44, 192}) {
    PlayingHost host;
    host.AdvanceTo(1200);
    host.next_sample_rate_khz = sample_rate_khz;
    host.SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
    host.AdvanceTo(2700);
    CHECK(host.commands == Commands{{1200, TW_OUTPUT_REOPEN}});
    CHECK(host.onset_times_ms == std::vector{1100, 1600, 2100, 2600});
    CHECK(host.events.back().bar == 2);
    CHECK(host.events.back().beat == 2);
    CHECK(host.events.back().audio_clock_ms == 2600);
  }
}

TEST_CASE_FIXTURE(PlayingHost,
                  "a click within a reopened output's lead-in is skipped") {
  AdvanceTo(1090);
  SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  AdvanceTo(2000);
  CHECK(onset_times_ms == std::vector{1600});
}

TEST_CASE_FIXTURE(PlayingHost,
                  "a failed reopen is retried after 500 ms, each time") {
  for (const int time_ms : {1000, 5000}) {
    AdvanceTo(time_ms);
    failing_open_count = 1;
    SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  }
  AdvanceTo(6000);
  CHECK(commands == Commands{{1000, TW_OUTPUT_REOPEN},
                             {1500, TW_OUTPUT_OPEN},
                             {5000, TW_OUTPUT_REOPEN},
                             {5500, TW_OUTPUT_OPEN}});
}

TEST_CASE_FIXTURE(PlayingHost, "a failed retry ends the run") {
  failing_open_count = 2;
  SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  AdvanceTo(5000);
  CHECK(commands.size() == 2);
  CheckOnlyEvent(kFailedEvent);
}

TEST_CASE_FIXTURE(PlayingHost, "Stop cancels a retry") {
  failing_open_count = 1;
  SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  SendSignal(TW_SIGNAL_STOP);
  AdvanceTo(5000);
  CHECK(commands == Commands{{1000, TW_OUTPUT_REOPEN}});
}

TEST_CASE_FIXTURE(PlayingHost, "a stalled output is reopened after about 2 s") {
  is_stalled = true;
  AdvanceTo(2999);
  CHECK(commands.empty());
  AdvanceTo(3500);
  CHECK(commands.at(0).command == TW_OUTPUT_REOPEN);
}

TEST_CASE_FIXTURE(PlayingHost, "the grid survives a stalled output") {
  is_stalled = true;
  AdvanceTo(4200);
  CHECK(onset_times_ms == std::vector{3600, 4100});
}

TEST_CASE("an output that disconnects after every open ends the run") {
  for (const int latency_ms : {0, 300}) {
    for (const int lifetime_ms : {0, 20, 400, 2000}) {
      SimulatedHost host;
      host.latency_ms = latency_ms;
      host.output_lifetime_ms = lifetime_ms;
      host.StartRun();
      host.AdvanceTo(60000);
      const auto is_open = [](const TimedCommand& entry) {
        return entry.command != TW_OUTPUT_CLOSE;
      };
      CHECK(std::count_if(host.commands.begin(), host.commands.end(),
                          is_open) == 5);
      CHECK(host.events.back().type == kFailedEvent);
    }
  }
}

TEST_CASE_FIXTURE(PlayingHost, "occasional disconnects never end the run") {
  output_lifetime_ms = 5000;
  AdvanceTo(60000);
  CHECK(is_playing());
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "a gap before the first timestamps loses no first click") {
  StartRun();
  AdvanceTo(20);
  latency_ms = 200;
  SendSignal(TW_SIGNAL_OUTPUT_GAP);
  AdvanceTo(700);
  CHECK(onset_times_ms == std::vector{100, 600});
}

TEST_CASE_FIXTURE(SimulatedHost,
                  "a reopen before the first timestamps loses no first click") {
  StartRun();
  AdvanceTo(20);
  SendSignal(TW_SIGNAL_OUTPUT_DISCONNECTED);
  AdvanceTo(700);
  CHECK(onset_times_ms == std::vector{120, 620});
}

TEST_CASE_FIXTURE(PlayingHost,
                  "an output that stops unannounced counts as interrupted") {
  is_stalled = true;
  SendSignal(TW_SIGNAL_OUTPUT_STOPPED);
  AdvanceTo(10000);
  CHECK(commands.size() == 1);
  CheckOnlyEvent(kInterruptedEvent);
}

TEST_CASE("an output that stops near a configuration change is reopened") {
  for (const auto& [first, second] :
       {std::pair(TW_SIGNAL_CONFIGURATION_CHANGED, TW_SIGNAL_OUTPUT_STOPPED),
        std::pair(TW_SIGNAL_OUTPUT_STOPPED, TW_SIGNAL_CONFIGURATION_CHANGED)}) {
    PlayingHost host;
    host.SendSignal(first);
    host.AdvanceTo(1200);
    host.SendSignal(second);
    host.AdvanceTo(5000);
    CHECK(host.commands == Commands{{1200, TW_OUTPUT_REOPEN}});
  }
}

TEST_CASE_FIXTURE(PlayingHost,
                  "an old configuration change does not explain a stop") {
  SendSignal(TW_SIGNAL_CONFIGURATION_CHANGED);
  AdvanceTo(2000);
  SendSignal(TW_SIGNAL_OUTPUT_STOPPED);
  AdvanceTo(10000);
  CHECK(events.back().type == kInterruptedEvent);
}

TEST_CASE_FIXTURE(SimulatedHost, "an output that never renders ends the run") {
  opens_stalled = true;
  StartRun();
  AdvanceTo(10000);
  CHECK(commands == Commands{{0, TW_OUTPUT_OPEN},
                             {2000, TW_OUTPUT_REOPEN},
                             {4000, TW_OUTPUT_CLOSE}});
  CHECK(events.at(0).type == kFailedEvent);
}

TEST_CASE_FIXTURE(SimulatedHost, "a start retries a failed open at once") {
  failing_open_count = 1;
  StartRun();
  AdvanceTo(200);
  CHECK(onset_times_ms == std::vector{100});
}

TEST_CASE_FIXTURE(SimulatedHost, "a failed start ends within its poll") {
  failing_open_count = 2;
  StartRun();
  CHECK_FALSE(is_playing());
  CHECK(events.at(0).type == kFailedEvent);
  CHECK(tw_get_poll_delay_ms(engine()) < 0);
}
