import {range} from 'es-toolkit';
import type {CatalogProduct} from '../../domain/products/catalog';
import {CatalogChunks, MAX_CHUNK_BYTES} from '../../src/cache/catalog/CatalogChunks';
import {createMemoryStorage} from './memoryStorage';

function createProducts(count: number, nameLength: number) {
  return range(count).map(
    index => ({id: `product-${index}`, name: '车'.repeat(nameLength)}) as CatalogProduct,
  );
}

async function saveCatalog() {
  const storage = createMemoryStorage();
  const chunks = new CatalogChunks(storage);
  await chunks.saveProducts(createProducts(500, 1000));
  return {storage, chunks};
}

test('chunks stay within the byte limit when their products grow', async () => {
  const {storage, chunks} = await saveCatalog();
  await chunks.saveProducts(createProducts(200, 3000));
  const byteCounts = [...storage.entries.values()].map(json => Buffer.byteLength(json));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
});

test('a product that moves to another chunk is stored once', async () => {
  const {storage, chunks} = await saveCatalog();
  await chunks.saveProducts(createProducts(200, 3000));
  expect([...storage.entries.values()].flatMap(json => JSON.parse(json))).toHaveLength(500);
});

test('changing one product rewrites one chunk', async () => {
  const {storage, chunks} = await saveCatalog();
  storage.write.mockClear();
  await chunks.saveProducts(createProducts(1, 999));
  expect(storage.write).toHaveBeenCalledTimes(1);
});
