import { type Poly, VOICES } from "../../../models/Poly";
import { Playhead } from "./Playhead";
import { PulseRing } from "./PulseRing";

interface PolyrhythmCircleProps {
  poly: Poly;
}

export function PolyrhythmCircle({ poly }: PolyrhythmCircleProps) {
  return (
    <>
      {VOICES.map((voice) => (
        <PulseRing key={voice} voice={voice} pulseCount={poly[voice]} />
      ))}
      <Playhead beatsPerCycle={poly.a} />
    </>
  );
}
