import { createContext } from "react";

export const SheetContext = createContext({
  title: "",
  /** True once the sheet has slid in. */
  hasOpened: false,
  onClose: () => {},
});
