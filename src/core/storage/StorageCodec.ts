export interface Decoded<Value> {
  value: Value;
  /** Tells the user what corrupt data was dropped, if any. Missing fields do not count. */
  repairMessage: string | null;
}

export interface StorageCodec<Value> {
  key: "settings" | "presets";
  defaultValue: Value;
  /** Never throws. */
  decode(text: string): Decoded<Value>;
  encode(value: Value): string;
}
