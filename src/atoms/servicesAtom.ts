import { atom } from "jotai";

import type { Services } from "../core/services/Services";

const injectedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom(
  (get) => {
    const services = get(injectedServicesAtom);
    if (!services) {
      throw new Error("servicesAtom was read before it was set");
    }
    return services;
  },
  (_get, set, services: Services) => set(injectedServicesAtom, services),
);
