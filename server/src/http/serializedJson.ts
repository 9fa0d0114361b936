/** A response body that is already JSON text, which saves parsing and serialising it again. */
export class SerializedJson<Value> {
  constructor(readonly text: string) {}

  toJSON(): Value {
    return JSON.parse(this.text);
  }
}
