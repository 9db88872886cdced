/** The store works, but granted nothing: the user cancelled, or the payment awaits approval. */
export class IncompletePurchaseError extends Error {
  readonly reason: 'cancelled' | 'pending';

  constructor(reason: IncompletePurchaseError['reason']) {
    super(`Purchase is ${reason}`);
    this.name = 'IncompletePurchaseError';
    this.reason = reason;
  }
}
