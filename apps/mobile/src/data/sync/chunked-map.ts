const CHUNK_COUNT = 64;

export type Chunk<Row> = ReadonlyMap<string, Row>;

/**
 * An immutable table of rows, split into chunks by a hash of the key. An update copies only the
 * chunks that it touches, and the cache rewrites only those, so its cost is 1/64 of the table's.
 */
export class ChunkedMap<Row> {
  private rows: readonly Row[] | undefined;

  constructor(
    private readonly getKey: (row: Row) => string,
    /** By chunk index. A chunk that was never touched is absent. */
    readonly chunks: ReadonlyMap<number, Chunk<Row>> = new Map(),
  ) {}

  get size(): number {
    return [...this.chunks.values()].reduce((rowCount, chunk) => rowCount + chunk.size, 0);
  }

  get(key: string): Row | undefined {
    return this.chunks.get(getChunkIndex(key))?.get(key);
  }

  /** Skips absent keys. */
  getMany(keys: readonly string[]): Row[] {
    return keys.map((key) => this.get(key)).filter((row) => row !== undefined);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  /** Returns the same array on every call, in no particular order. */
  values(): readonly Row[] {
    if (this.rows) return this.rows;
    const rows: Row[] = [];
    for (const chunk of this.chunks.values()) rows.push(...chunk.values());
    this.rows = rows;
    return rows;
  }

  /** Adds `rows`, replacing those with the same key. */
  withRows(rows: readonly Row[]): ChunkedMap<Row> {
    return this.applyChanges(rows.map((row) => [this.getKey(row), row]));
  }

  withoutKeys(keys: readonly string[]): ChunkedMap<Row> {
    return this.applyChanges(keys.map((key) => [key, undefined]));
  }

  /** Replaces the content with chunks that were stored earlier. */
  withChunks(loadRows: (chunkIndex: number) => Row[] | undefined): ChunkedMap<Row> {
    const chunks = new Map<number, Chunk<Row>>();
    for (let index = 0; index < CHUNK_COUNT; index++) {
      const rows = loadRows(index);
      if (rows) chunks.set(index, new Map(rows.map((row) => [this.getKey(row), row])));
    }
    return new ChunkedMap(this.getKey, chunks);
  }

  private applyChanges(changes: [key: string, row: Row | undefined][]): ChunkedMap<Row> {
    if (changes.length === 0) return this;
    const copiedChunks = new Map<number, Map<string, Row>>();
    for (const [key, row] of changes) {
      const index = getChunkIndex(key);
      // Deleting an absent key also copies its chunk, because another tab may have cached the row.
      const chunk = copiedChunks.get(index) ?? new Map(this.chunks.get(index));
      copiedChunks.set(index, chunk);
      if (row === undefined) chunk.delete(key);
      else chunk.set(key, row);
    }
    return new ChunkedMap(this.getKey, new Map([...this.chunks, ...copiedChunks]));
  }
}

function getChunkIndex(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index++)
    hash = (hash * 37 + key.charCodeAt(index)) % CHUNK_COUNT;
  return hash;
}
