/**
 * A violated business rule. `message` is for programmers; the UI translates `code` and
 * interpolates `details`.
 */
export class DomainError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = "DomainError";
    this.code = code;
    this.details = details;
  }
}
