export interface IdGenerator {
  /** Returns a version 4 UUID. */
  generateId(): string;
}
