#ifndef RANDOM_STATE_H
#define RANDOM_STATE_H

#include <random>

#include "wire_format.h"

inline int DrawInteger(std::mt19937& random, int min, int max) {
  return std::uniform_int_distribution(min, max)(random);
}

// Any valid state, including mode changes that the adapter would mark as loads.
inline WireState DrawState(std::mt19937& random, int run_id) {
  const auto draw = [&](int min, int max) -> double {
    return DrawInteger(random, min, max);
  };
  WireState state{
      .run_id = static_cast<double>(run_id),
      .load_count = draw(0, 1),
      .drift_seed = draw(0, 1000),
      .has_anchor = draw(0, 1),
      .anchor_beat_index = draw(0, 1000),
      .anchor_uptime_ms = draw(0, 1000),
      .nudge_count = draw(-3, 3),
      .mode = draw(0, 3),
      .bpm = draw(200, 4000) / 10,
      .has_decimal_bpm = draw(0, 1),
      .has_count_in = draw(0, 1),
      .mixes_with_others = draw(0, 1),
      .beats_per_bar = draw(1, DrawInteger(random, 1, 32)),
      .subdivision = draw(0, 4),
      .swing_percent = draw(50, 75),
      .sound = draw(0, 4),
      .start_bpm = draw(390, 400),
      .stops_at_end = draw(0, 1),
      .pulse_count_a = draw(1, 16),
      .pulse_count_b = draw(1, 16),
      .sound_a = draw(0, 4),
      .sound_b = draw(0, 4),
      .target_bpm = draw(20, 400),
      .amount_percent = draw(1, 15),
      .speed = draw(0, 2),
  };
  for (double& accent : state.accents) accent = draw(0, 2);
  if (static_cast<int>(state.beats_per_bar) % 3 == 0)
    state.tempo_unit = draw(0, 1);
  return state;
}

#endif  // RANDOM_STATE_H
