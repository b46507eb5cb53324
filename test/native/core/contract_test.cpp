// The core's side of the fixture. test/engine/contract.test.ts is the
// adapter's.

#include <doctest/doctest.h>

#include <fstream>
#include <nlohmann/json.hpp>
#include <string>
#include <vector>

#include "tw_codec.h"

namespace tw {
namespace {

using nlohmann::json;

struct Contract {
  json fixture = json::parse(std::ifstream(CONTRACT_FIXTURE_PATH));

  template <typename Enum>
  std::string GetName(const char* enumeration, Enum value) {
    for (const auto& entry : fixture["codes"][enumeration].items()) {
      if (entry.value() == static_cast<int>(value)) return entry.key();
    }
    return "unknown";
  }

  json GetCode(const char* enumeration, const std::string& name) {
    return fixture["codes"][enumeration][name];
  }

  json DescribeHeader(const State& state) {
    json header = {{"runId", state.run_id},
                   {"revision", state.revision},
                   {"loadCount", state.load_count},
                   {"driftSeed", state.drift_seed},
                   {"nudgeCount", state.nudge_count},
                   {"firstStepIndex", state.first_step_index}};
    if (state.has_anchor) {
      header["anchor"] = {{"beatIndex", state.anchor_beat_index},
                          {"uptimeMs", state.anchor_uptime_ms}};
    }
    return header;
  }

  json DescribeFields(const State& state) {
    json accents;
    std::vector<int> grouping;
    for (int index = 0; index < state.beats_per_bar; ++index) {
      accents.push_back(GetName("accent", state.accents[index]));
      if (!state.is_inside_group[index]) grouping.push_back(0);
      ++grouping.back();
    }
    return {
        {"mode", GetName("mode", state.mode)},
        {"bpm", state.bpm_tenths / 10.0},
        {"decimalBpm", state.has_decimal_bpm},
        {"countIn", state.has_count_in},
        {"mixWithOthers", state.mixes_with_others},
        {"meterNum", state.beats_per_bar},
        {"subdivision", GetName("subdivision", state.subdivision)},
        {"grouping", grouping},
        {"tempoUnit", GetName("tempoUnit", state.tempo_unit)},
        {"volumePercent", state.volume_percent},
        {"swingPercent", state.swing_percent},
        {"sound", GetName("sound", state.sound)},
        {"trainer",
         {{"startBpm", state.trainer.start_tenths / 10.0},
          {"endBpm", state.trainer.end_tenths / 10.0},
          {"step", state.trainer.step_tenths / 10.0},
          {"barsPerStep", state.trainer.bars_per_step},
          {"endBehaviour",
           GetName("endBehaviour", state.trainer.end_behaviour)}}},
        {"poly",
         {{"a", state.poly.pulse_count_a},
          {"b", state.poly.pulse_count_b},
          {"soundA", GetName("sound", state.poly.sound_a)},
          {"soundB", GetName("sound", state.poly.sound_b)}}},
        {"drift",
         {{"targetBpm", state.drift.target_tenths / 10.0},
          {"amountPercent", state.drift.amount_percent},
          {"speed", GetName("driftSpeed", state.drift.speed)}}},
        {"accents", accents},
    };
  }
};

TEST_CASE_FIXTURE(Contract, "every enumerator has the contract's code") {
  const json codes = {
      {"mode",
       {{"standard", Mode::kStandard},
        {"trainer", Mode::kTrainer},
        {"poly", Mode::kPoly},
        {"drift", Mode::kDrift}}},
      {"accent",
       {{"strong", Accent::kStrong},
        {"normal", Accent::kNormal},
        {"silent", Accent::kSilent}}},
      {"subdivision",
       {{"quarter", Subdivision::kQuarter},
        {"eighth", Subdivision::kEighth},
        {"triplet", Subdivision::kTriplet},
        {"sixteenth", Subdivision::kSixteenth},
        {"swing", Subdivision::kSwing}}},
      {"sound",
       {{"click", Sound::kClick},
        {"wood", Sound::kWood},
        {"classic", Sound::kClassic},
        {"rim", Sound::kRim},
        {"bit8", Sound::kBit8}}},
      {"endBehaviour",
       {{"hold", EndBehaviour::kHold}, {"stop", EndBehaviour::kStop}}},
      {"tempoUnit",
       {{"cell", TempoUnit::kCell}, {"dotted", TempoUnit::kDotted}}},
      {"driftSpeed",
       {{"slow", DriftSpeed::kSlow},
        {"med", DriftSpeed::kMedium},
        {"fast", DriftSpeed::kFast}}},
      {"voice", {{"a", Voice::kA}, {"b", Voice::kB}}},
      {"eventType",
       {{"beat", TickType::kBeat},
        {"barComplete", TickType::kBarComplete},
        {"stopped", TickType::kStopped},
        {"interrupted", TickType::kInterrupted},
        {"failed", TickType::kFailed}}},
  };
  CHECK(codes == fixture["codes"]);
}

TEST_CASE_FIXTURE(Contract, "a state's values decode to its named fields") {
  for (json& example : fixture.at("states")) {
    State state{};
    ErrorMessage error;
    REQUIRE(DecodeState(example["values"].get<std::vector<double>>(), state,
                        error) == TW_OK);
    CHECK(DescribeHeader(state) == example["header"]);
    CHECK(DescribeFields(state) == example["fields"]);
  }
}

TEST_CASE_FIXTURE(Contract, "an event's named fields encode to its values") {
  json& example = fixture["event"];
  json& fields = example["fields"];
  Event event;
  event.run_id = example["header"]["runId"];
  event.tick.revision = example["header"]["revision"];
  event.heard_uptime_ms = example["heardUptimeMs"];
  event.audio_clock_ms = fields["tMs"];
  event.tick.type = GetCode("eventType", fields["type"]);
  event.tick.bar = fields["bar"];
  event.tick.beat = fields["beat"];
  event.tick.sub = fields["sub"];
  event.tick.accent = GetCode("accent", fields["accent"]);
  event.tick.voice = GetCode("voice", fields["voice"]);
  event.tick.starts_beat = fields["startsBeat"];
  event.tick.remaining_beat_count = fields["remainingBeatCount"];
  event.tick.trainer_step_index = fields["trainer"]["stepIndex"];
  event.tick.bpm = fields["bpm"];
  event.tick.trainer_bar_in_step = fields["trainer"]["barInStep"];
  event.tick.trainer_next_bpm = fields["trainer"]["nextBpm"];
  event.tick.drift_target_bpm = fields["driftTargetBpm"];
  CHECK(json(EncodeEvent(event)) == example["values"]);
}

}  // namespace
}  // namespace tw
