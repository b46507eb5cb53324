import type { PropsWithChildren } from "react";

import type { RenderSize } from "../atoms/beatSchedulingAtoms";
import { useDeferredMount } from "./useDeferredMount";

interface DeferredMountProps {
  size?: RenderSize;
}

/** Mounts its children in a commit of their own, between two beats. */
export function DeferredMount({
  size = "large",
  children,
}: PropsWithChildren<DeferredMountProps>) {
  return useDeferredMount(true, size) ? children : null;
}
