/** An action that a product rule refuses. The message is shown to the user. */
export class RuleError extends Error {}
