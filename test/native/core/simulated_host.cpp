#include "simulated_host.h"

#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>

void SimulatedHost::StartRun(const WireState& state) {
  REQUIRE(tw_start(engine(), EncodeState(state).data(), kWireStateLength) ==
          TW_OK);
  RunPoll();
}

void SimulatedHost::UpdateRun(const WireState& state) {
  REQUIRE(tw_update(engine(), EncodeState(state).data(), kWireStateLength) ==
          TW_OK);
  RunPoll();
}

void SimulatedHost::SendSignal(TWSignal signal) {
  tw_send_signal(engine(), signal);
  RunPoll();
}

void SimulatedHost::AdvanceTo(int time_ms) {
  while (now_ms_ < time_ms) {
    if (is_output_open() && !is_stalled) RenderMillisecond();
    ++now_ms_;
    if (next_poll_ms_ >= 0 && now_ms_ >= next_poll_ms_) RunPoll();
  }
}

void SimulatedHost::RunPoll() {
  ++poll_count;
  if (is_output_open() && rendered_ms_ >= output_lifetime_ms) {
    tw_send_signal(engine(), TW_SIGNAL_OUTPUT_DISCONNECTED);
  }
  while (const TWOutputCommand command =
             tw_take_output_command(engine(), now_ms_)) {
    ExecuteCommand(command);
  }
  if (is_output_open()) {
    const int heard_frame = (rendered_ms_ - latency_ms) * frames_per_ms_;
    tw_report_timestamp(engine(), heard_frame, now_ms_, true);
  }
  for (const WireEvent& event : ReadDueEvents(engine())) {
    events.push_back(event);
  }
  const double delay_ms = tw_get_poll_delay_ms(engine());
  next_poll_ms_ = delay_ms < 0 ? -1 : now_ms_ + delay_ms;
}

void SimulatedHost::ExecuteCommand(TWOutputCommand command) {
  REQUIRE(is_output_open() == (command != TW_OUTPUT_OPEN));
  commands.push_back({now_ms_, command});
  frames_per_ms_ = 0;
  if (command == TW_OUTPUT_CLOSE) return;
  if (failing_open_count > 0) {
    --failing_open_count;
    tw_send_signal(engine(), TW_SIGNAL_OUTPUT_OPEN_FAILED);
    return;
  }
  REQUIRE(tw_prepare_output(engine(), next_sample_rate_khz * 1000) == TW_OK);
  frames_per_ms_ = next_sample_rate_khz;
  rendered_ms_ = 0;
  is_stalled = opens_stalled;
}

void SimulatedHost::RenderMillisecond() {
  std::vector<float> samples(frames_per_ms_, NAN);
  tw_render(engine(), samples.data(), frames_per_ms_);
  ++rendered_ms_;
  float block_peak = 0;
  for (const float sample : samples) {
    block_peak =
        std::isnan(sample) ? INFINITY : std::max(block_peak, std::abs(sample));
  }
  if (block_peak > 0 && !is_sounding_) onset_times_ms.push_back(now_ms_);
  is_sounding_ = block_peak > 0;
  peak = std::max(peak, block_peak);
}
