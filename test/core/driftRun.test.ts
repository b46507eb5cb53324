import {
  addDriftSample,
  EMPTY_DRIFT_RUN,
  getGraphRange,
} from "../../src/core/drift/driftRun";

test("keeps only the graph's 30 s of an hour at 400 BPM", () => {
  let run = EMPTY_DRIFT_RUN;
  for (let t = 0; t < 3_600_000; t += 150)
    run = addDriftSample(run, { t, bpm: 400 }, 400);
  expect(run.samples).toHaveLength(30_000 / 150 + 1);
});

test("measures each deviation against the target of its own beat", () => {
  const first = addDriftSample(EMPTY_DRIFT_RUN, { t: 0, bpm: 95 }, 100);
  expect(addDriftSample(first, { t: 600, bpm: 208 }, 200)).toMatchObject({
    deviationBpm: { sum: 13, max: 8 },
    deviationPercent: { sum: 9, max: 5 },
  });
});

test("the graph's range includes samples from an earlier target", () => {
  const drift = { targetBpm: 100, amountPercent: 10, speed: "med" };
  expect(getGraphRange(drift, [{ t: 0, bpm: 130 }])).toEqual({
    min: 90,
    max: 130,
  });
});
