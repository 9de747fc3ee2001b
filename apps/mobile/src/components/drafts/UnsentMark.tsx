export const UnsentMark = (_props: { transactionId: string }) => null;
