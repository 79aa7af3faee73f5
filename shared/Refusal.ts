/** An error whose message is written for the writer, and can be shown as it is. */
export class Refusal extends Error {}
