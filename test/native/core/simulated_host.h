#ifndef SIMULATED_HOST_H
#define SIMULATED_HOST_H

#include <climits>
#include <memory>
#include <vector>

#include "tw_engine.h"
#include "wire_format.h"

using EnginePointer = std::unique_ptr<TWEngine, decltype(&tw_destroy_engine)>;

inline EnginePointer CreateEngine() {
  return {tw_create_engine(), tw_destroy_engine};
}

struct TimedCommand {
  int time_ms;
  TWOutputCommand command;

  bool operator==(const TimedCommand&) const = default;
};

using Commands = std::vector<TimedCommand>;

// A phone host on a manual clock. It polls only when tw_engine.h requires it.
class SimulatedHost {
 public:
  void StartRun(const WireState& state = {});
  void UpdateRun(const WireState& state);
  void SendSignal(TWSignal signal);
  void AdvanceTo(int time_ms);

  TWEngine* engine() const { return engine_.get(); }
  bool is_playing() const { return tw_is_playing(engine()); }
  bool is_output_open() const { return frames_per_ms_ > 0; }
  int now_ms() const { return now_ms_; }

  // The simulated device. Opening sets is_stalled to opens_stalled.
  int next_sample_rate_khz = 48;
  int latency_ms = 0;
  int failing_open_count = 0;
  // Each output disconnects after rendering this much.
  int output_lifetime_ms = INT_MAX;
  bool is_stalled = false;
  bool opens_stalled = false;

  Commands commands;
  std::vector<WireEvent> events;
  // Each millisecond in which sound follows silence.
  std::vector<int> onset_times_ms;
  float peak = 0;
  int poll_count = 0;

 private:
  void RunPoll();
  void ExecuteCommand(TWOutputCommand command);
  void RenderMillisecond();

  EnginePointer engine_ = CreateEngine();
  int now_ms_ = 0;
  int rendered_ms_ = 0;
  int frames_per_ms_ = 0;
  double next_poll_ms_ = -1;
  bool is_sounding_ = false;
};

#endif  // SIMULATED_HOST_H
