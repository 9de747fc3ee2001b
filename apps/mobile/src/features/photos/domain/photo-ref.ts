/** Where the bank keeps a photo or PDF: on a transaction, or with null, among the receipts that came without one. */
export interface PhotoRef {
  id: string;
  transactionId: string | null;
}
