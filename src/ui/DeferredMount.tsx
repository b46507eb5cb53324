import type { PropsWithChildren } from "react";

import { useDeferredMount } from "./useDeferredMount";

/** Mounts its children in a commit of their own, between two beats. */
export function DeferredMount({ children }: PropsWithChildren) {
  return useDeferredMount(true, "large") ? children : null;
}
