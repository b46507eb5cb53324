import { atom } from "jotai";

/** Android queues every UI update until the app returns, so no beat is rendered meanwhile. */
export const isInBackgroundAtom = atom(false);
