export function TransactionListener() {
  return null;
}
