import { atom } from "jotai";

import { cycleAccent } from "../core/meter/accents";
import type { Drift } from "../models/Drift";
import type { EngineState, Mode } from "../models/EngineState";
import { clampToRange, PULSE_COUNT_RANGE } from "../models/limits";
import { type Meter, resizeAccents } from "../models/Meter";
import type { Poly, Voice } from "../models/Poly";
import { engineStateAtom } from "./settingsAtoms";

function selectField<Key extends keyof EngineState>(key: Key) {
  return atom((get) => get(engineStateAtom)[key]);
}

export const modeAtom = selectField("mode");
export const meterNumAtom = selectField("meterNum");
export const meterDenAtom = selectField("meterDen");
const tempoUnitAtom = selectField("tempoUnit");
export const groupingAtom = selectField("grouping");
export const accentsAtom = selectField("accents");
export const subdivisionAtom = selectField("subdivision");
export const soundAtom = selectField("sound");

/** Selects a mode's setup while that mode is active, and null otherwise. */
function selectActiveSetup<Key extends Exclude<Mode, "standard">>(mode: Key) {
  return atom((get) =>
    get(modeAtom) === mode ? get(engineStateAtom)[mode] : null,
  );
}

export const activeTrainerAtom = selectActiveSetup("trainer");
export const activePolyAtom = selectActiveSetup("poly");
export const activeDriftAtom = selectActiveSetup("drift");

export const meterAtom = atom((get): Meter => ({
  meterNum: get(meterNumAtom),
  meterDen: get(meterDenAtom),
  grouping: get(groupingAtom),
  tempoUnit: get(tempoUnitAtom),
}));

export const editSetupAtom = atom(
  null,
  (get, set, changes: Partial<Omit<EngineState, "mode" | "bpm">>) =>
    set(engineStateAtom, { ...get(engineStateAtom), ...changes }),
);

export const cycleAccentAtom = atom(null, (get, set, beatIndex: number) =>
  set(editSetupAtom, { accents: cycleAccent(get(accentsAtom), beatIndex) }),
);

export const saveMeterAtom = atom(null, (get, set, meter: Meter) =>
  set(editSetupAtom, {
    ...meter,
    accents: resizeAccents(get(accentsAtom), meter.meterNum),
  }),
);

export const editPolyAtom = atom(null, (get, set, changes: Partial<Poly>) => {
  const poly = get(activePolyAtom);
  set(editSetupAtom, { poly: poly && { ...poly, ...changes } });
});

export const shiftPulseCountAtom = atom(
  null,
  (get, set, voice: Voice, delta: number) => {
    const poly = get(activePolyAtom);
    if (poly) {
      set(editPolyAtom, {
        [voice]: clampToRange(poly[voice] + delta, PULSE_COUNT_RANGE),
      });
    }
  },
);

export const editDriftAtom = atom(
  null,
  (get, set, changes: Partial<Omit<Drift, "targetBpm">>) => {
    const drift = get(activeDriftAtom);
    set(editSetupAtom, { drift: drift && { ...drift, ...changes } });
  },
);
