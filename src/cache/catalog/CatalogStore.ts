import {Mutex} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {Cursor} from '../../../domain/core/inputs';
import type {CatalogProduct} from '../../../domain/products/catalog';
import type {ChangeCursor} from '../../../domain/products/changeCursor';
import {PartIndex} from '../../../domain/products/partIndex';
import type {ApiClient} from '../../api/ApiClient';
import {CatalogChunks, type CatalogStorage} from './CatalogChunks';

const MANIFEST_KEY = 'catalog/manifest';

interface SyncPosition {
  /** Null before the first page of a download. */
  changeCursor: ChangeCursor | null;
  /** The next page of an unfinished download. */
  pageCursor: Cursor | null;
}

interface Manifest extends SyncPosition {
  chunkCount: number;
}

interface SyncStep {
  products: CatalogProduct[];
  position: SyncPosition;
  hasMore: boolean;
}

function isDownloaded({changeCursor, pageCursor}: SyncPosition): boolean {
  return changeCursor !== null && pageCursor === null;
}

/** The product catalogue on the phone: downloaded once, then kept current through the server's change log. */
export class CatalogStore {
  readonly index = new PartIndex<CatalogProduct>();
  /** `products` is undefined until the whole catalogue is on the phone. */
  readonly state = createStore<{products?: CatalogProduct[]}>(() => ({}));
  private readonly chunks: CatalogChunks;
  private readonly mutex = new Mutex();
  private position: SyncPosition | undefined;

  constructor(
    private readonly api: Pick<ApiClient, 'call'>,
    private readonly storage: CatalogStorage,
  ) {
    this.chunks = new CatalogChunks(storage);
  }

  /** Resolves once everything committed before the call is in `state`. Offline, it restores the stored copy and rejects. */
  async refresh(): Promise<void> {
    await this.mutex.acquire();
    try {
      this.position ??= await this.restore();
      for (let hasMore = true; hasMore;) {
        const step = await this.fetchStep(this.position);
        // After a sign-out or role change, further calls would run as someone else.
        if (!this.storage.isWritable()) {
          return;
        }
        await this.applyStep(step);
        hasMore = step.hasMore;
      }
    } finally {
      this.mutex.release();
    }
  }

  private async restore(): Promise<SyncPosition> {
    const initialPosition = {changeCursor: null, pageCursor: null};
    const manifest = await this.storage.read<Manifest>(MANIFEST_KEY);
    if (!manifest) {
      return initialPosition;
    }
    while (this.chunks.chunkCount < manifest.chunkCount) {
      const products = await this.chunks.restoreNextChunk();
      if (!products) {
        return initialPosition;
      }
      this.index.upsertParts(products);
    }
    if (isDownloaded(manifest)) {
      this.state.setState({products: this.index.listParts()});
    }
    return manifest;
  }

  private async fetchStep({changeCursor, pageCursor}: SyncPosition): Promise<SyncStep> {
    if (changeCursor && !pageCursor) {
      const reply = await this.api.call('products.getCatalogChanges', changeCursor);
      return {
        products: reply.entries,
        position: {changeCursor: reply.changeCursor, pageCursor: null},
        hasMore: reply.hasMore,
      };
    }
    const reply = await this.api.call('products.getCatalogPage', {cursor: pageCursor ?? undefined});
    const {rows, nextCursor} = reply.page;
    return {
      products: rows,
      position: {changeCursor: reply.changeCursor ?? changeCursor, pageCursor: nextCursor},
      // After a download of several pages, the earlier ones may already be out of date.
      hasMore: nextCursor !== null || pageCursor !== null,
    };
  }

  private async applyStep({products, position}: SyncStep): Promise<void> {
    this.index.upsertParts(products);
    const wasDownloaded = this.position !== undefined && isDownloaded(this.position);
    if (isDownloaded(position) && (products.length > 0 || !wasDownloaded)) {
      this.state.setState({products: this.index.listParts()});
    }
    // The manifest goes last, so that an interrupted save is repeated.
    await this.chunks.saveProducts(products);
    const manifest: Manifest = {...position, chunkCount: this.chunks.chunkCount};
    await this.storage.write(MANIFEST_KEY, manifest);
    this.position = position;
  }
}
