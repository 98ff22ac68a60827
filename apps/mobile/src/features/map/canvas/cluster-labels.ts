/** A cluster shows the label of the highest `minCount` that it reaches. */
export const CLUSTER_LABELS = [
  ...[2, 3, 4, 5, 6, 7, 8, 9].map((minCount) => ({ minCount, label: String(minCount) })),
  ...[10, 25, 50, 100, 500].map((minCount) => ({ minCount, label: `${minCount}+` })),
];
