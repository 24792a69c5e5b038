export interface IdGenerator {
  /** Returns a random UUID. */
  generateId(): string;
}
