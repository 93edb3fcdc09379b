import type {CatalogProduct} from '../../../domain/products/catalog';
import type {JsonStorage} from '../JsonStorage';

export const MAX_CHUNK_BYTES = 500_000;

// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = Math.floor(MAX_CHUNK_BYTES / 3) - '[]'.length;

export type CatalogStorage = Pick<JsonStorage, 'read' | 'write' | 'isWritable'>;

interface Chunk {
  index: number;
  products: Map<string, CatalogProduct>;
  /** The length of the products' JSON. Undefined until a restored chunk first changes. */
  jsonLength?: number;
}

function getChunkKey(index: number): string {
  return `catalog/chunks/${index}`;
}

function measureProduct(product: CatalogProduct): number {
  return JSON.stringify(product).length + ','.length;
}

function measureChunk(chunk: Chunk): number {
  return chunk.jsonLength ?? JSON.stringify([...chunk.products.values()]).length;
}

/** Stores the catalogue in chunks of at most MAX_CHUNK_BYTES, and rewrites only those that change. */
export class CatalogChunks {
  private readonly chunks: Chunk[] = [];
  private readonly chunksByProductId = new Map<string, Chunk>();
  private readonly unsavedChunks = new Set<Chunk>();

  constructor(private readonly storage: CatalogStorage) {}

  get chunkCount(): number {
    return this.chunks.length;
  }

  /** Reads the next stored chunk. Returns undefined when there is none. */
  async restoreNextChunk(): Promise<CatalogProduct[] | undefined> {
    const products = await this.storage.read<CatalogProduct[]>(getChunkKey(this.chunks.length));
    if (products) {
      const chunk = this.appendChunk();
      for (const product of products) {
        // An interrupted save can leave a moved product in two chunks. The later one is newer.
        this.removeProduct(product.id);
        chunk.products.set(product.id, product);
        this.chunksByProductId.set(product.id, chunk);
      }
    }
    return products;
  }

  async saveProducts(products: readonly CatalogProduct[]): Promise<void> {
    for (const product of products) {
      const productLength = measureProduct(product);
      const candidates = [this.removeProduct(product.id), this.chunks[this.chunks.length - 1]];
      const chunk =
        candidates.find(
          candidate => candidate && measureChunk(candidate) + productLength <= MAX_CHUNK_LENGTH,
        ) ?? this.appendChunk();
      chunk.jsonLength = measureChunk(chunk) + productLength;
      chunk.products.set(product.id, product);
      this.chunksByProductId.set(product.id, chunk);
      this.unsavedChunks.add(chunk);
    }
    for (const chunk of this.unsavedChunks) {
      await this.storage.write(getChunkKey(chunk.index), [...chunk.products.values()]);
      this.unsavedChunks.delete(chunk);
    }
  }

  private appendChunk(): Chunk {
    const chunk: Chunk = {index: this.chunks.length, products: new Map()};
    this.chunks.push(chunk);
    return chunk;
  }

  /** Returns the chunk that held the product. */
  private removeProduct(id: string): Chunk | undefined {
    const chunk = this.chunksByProductId.get(id);
    const product = chunk?.products.get(id);
    if (chunk && product) {
      chunk.jsonLength = measureChunk(chunk) - measureProduct(product);
      chunk.products.delete(id);
      this.unsavedChunks.add(chunk);
    }
    return chunk;
  }
}
