export interface Decoded<Value> {
  value: Value;
  /** True if corrupt data was dropped. Missing fields do not count. */
  wasRepaired: boolean;
}

export interface StorageCodec<Value> {
  key: "settings" | "presets";
  defaultValue: Value;
  /** Never throws. */
  decode(text: string): Decoded<Value>;
  encode(value: Value): string;
}
