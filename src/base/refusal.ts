/** A request that the app turns down, worded for the user. Nothing has changed when one is thrown. */
export class Refusal extends Error {
  constructor(
    readonly title: string,
    readonly reason: string,
  ) {
    super(`${title}. ${reason}`);
  }
}

/** A refusal that a subscription would lift. */
export class SubscriptionNeeded extends Refusal {}

/** A refusal that taking the lead would lift. */
export class LeadNeeded extends Refusal {}

/** A refusal that saving or discarding the cards in score entry would lift. */
export class UnsavedInTheWay extends Refusal {
  constructor(cards: string) {
    super('Unsaved scores would be lost', `${cards} Save or discard them first.`);
  }
}

export const unreadableFile = (reason: string) => new Refusal("This file can't be read", reason);

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** The cause without a refusal's title, for use inside another message. */
export const reasonOf = (error: unknown): string => (error instanceof Refusal ? error.reason : messageOf(error));

/** Tries a change without storing it, so that a refusal can be shown before anyone is asked to agree. */
export function rehearse<Outcome>(change: () => Outcome): Outcome | Refusal {
  try {
    return change();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
