import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** JSON values under one namespace of the phone's key-value storage. */
export class JsonStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: AsyncStorage,
    namespace: string,
    /** While it returns false, writes are dropped. */
    readonly isWritable: () => boolean = () => true,
  ) {
    this.prefix = `${namespace}/`;
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    const json = await this.storage.getItem(this.prefix + key);
    return json === null ? undefined : (JSON.parse(json) as Value);
  }

  /** Returns every value whose key starts with `keyPrefix`, in no particular order. */
  async readAll<Value>(keyPrefix = ''): Promise<Value[]> {
    const keys = (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(this.prefix + keyPrefix),
    );
    const entries = keys.length > 0 ? await this.storage.getMany(keys) : {};
    return Object.values(entries).flatMap(json =>
      json === null ? [] : [JSON.parse(json) as Value],
    );
  }

  async write(key: string, value: unknown): Promise<void> {
    if (this.isWritable()) {
      await this.storage.setItem(this.prefix + key, JSON.stringify(value));
    }
  }

  remove(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }
}
