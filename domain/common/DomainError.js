/**
 * A refusal. `reason` is a key of REASONS and `message` is for developers. `details` reaches the
 * phone: `field` names the input at fault, and `fieldMessage` is the sentence shown beside it.
 */
export class DomainError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = "DomainError";
    this.reason = reason;
    this.details = details;
  }
}

export function createInvalidInputError(field, fieldMessage) {
  return new DomainError("invalid_input", `${field} is invalid: ${fieldMessage}`, {
    field,
    fieldMessage
  });
}
