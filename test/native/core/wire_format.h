// The encoded state and event, with their values named.

#ifndef WIRE_FORMAT_H
#define WIRE_FORMAT_H

#include <array>
#include <bit>
#include <cstring>
#include <vector>

#include "tw_engine.h"

inline constexpr double kTrainerMode = 1;
inline constexpr double kPolyMode = 2;

inline constexpr double kBeatEvent = 0;
inline constexpr double kStoppedEvent = 2;
inline constexpr double kInterruptedEvent = 3;
inline constexpr double kFailedEvent = 4;

struct WireState {
  double run_id = 1, revision = 0, load_count = 0, drift_seed = 0;
  double has_anchor = 0, anchor_beat_index = 0, anchor_uptime_ms = 0;
  double nudge_count = 0, first_step_index = 0;
  double mode = 0, bpm = 120, has_decimal_bpm = 1, has_count_in = 0;
  double mixes_with_others = 0;
  double beats_per_bar = 4, tempo_unit = 0, subdivision = 0, swing_percent = 66;
  double sound = 0, volume_percent = 100;
  double start_bpm = 400, end_bpm = 400, step = 5, bars_per_step = 1,
         stops_at_end = 1;
  double pulse_count_a = 1, pulse_count_b = 16, sound_a = 1, sound_b = 3;
  double target_bpm = 100, amount_percent = 5, speed = 1;
  std::array<double, 32> accents{}, is_inside_group{};
};

struct WireEvent {
  double type, run_id, revision, audio_clock_ms, heard_uptime_ms;
  double bar, beat, sub, accent, voice, bpm;
  double bar_in_step, next_bpm, drift_target_bpm, step_index, is_ramp_finished;
  double starts_beat, remaining_beat_count;
};

inline constexpr int kWireStateLength = sizeof(WireState) / sizeof(double);

inline auto EncodeState(const WireState& state) {
  return std::bit_cast<std::array<double, kWireStateLength>>(state);
}

inline std::vector<WireEvent> ReadDueEvents(TWEngine* engine) {
  std::vector<WireEvent> events;
  double values[TW_EVENT_BUFFER_LENGTH];
  while (const int count =
             tw_read_events(engine, values, TW_EVENT_BUFFER_LENGTH)) {
    const size_t first_index = events.size();
    events.resize(first_index + count * sizeof(double) / sizeof(WireEvent));
    std::memcpy(&events[first_index], values, count * sizeof(double));
  }
  return events;
}

// Treats every rendered tick as heard.
inline std::vector<WireEvent> ReadAllEvents(TWEngine* engine) {
  tw_report_timestamp(engine, 1e15, 0, true);
  return ReadDueEvents(engine);
}

#endif  // WIRE_FORMAT_H
