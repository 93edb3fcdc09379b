import {groupBy, sumBy} from 'es-toolkit';
import type {ProductQuantity} from '../core/productLines';
import {getAvailable} from '../stock/levels';
import type {Stock} from '../stock/records';
import type {Supply} from '../stock/supplies';

/** Incoming goods that only the plan `demandId` and its child plans may count on. */
export interface PeggedSupply extends Pick<Supply, 'productId' | 'incomingQuantity'> {
  /** Null for goods that were raised for a shipment, which no plan may count on. */
  demandId: string | null;
}

export interface MaterialSources {
  getStock: (productId: string) => Pick<Stock, 'levels' | 'incoming'>;
  supplies: readonly PeggedSupply[];
}

export interface Consumer {
  warehouseId: string;
  /** The plans whose pegged supplies the consumer may use, in the order of use. */
  demandIds: readonly string[];
}

export interface Coverage {
  /** In the consumer's warehouse, less `reserved`. */
  available: number;
  /** Available stock that plans with a higher priority will draw. */
  reserved: number;
  incoming: number;
  short: number;
}

interface Source {
  key: string;
  quantity: number;
}

interface ProductSources {
  pegged: Source[];
  onHand: Source;
  unpegged: Source;
}

function sumIncoming(supplies: readonly PeggedSupply[]): number {
  return sumBy(supplies, supply => supply.incomingQuantity);
}

/** Allocates available and incoming stock to plans in turn, so that no unit is counted twice. */
export class MaterialPool {
  private readonly allocatedBySource = new Map<string, number>();
  private readonly suppliesByProduct: Map<string, PeggedSupply[]>;

  constructor(private readonly sources: MaterialSources) {
    this.suppliesByProduct = new Map(
      Object.entries(groupBy(sources.supplies, supply => supply.productId)),
    );
  }

  getCoverage(consumer: Consumer, {productId, quantity}: ProductQuantity): Coverage {
    const {pegged, onHand, unpegged} = this.getSources(consumer, productId);
    const available = this.getUnallocated(onHand);
    const incoming = sumBy([...pegged, unpegged], source => this.getUnallocated(source));
    return {
      available,
      reserved: onHand.quantity - available,
      incoming,
      short: Math.max(0, quantity - available - incoming),
    };
  }

  allocateNeed(consumer: Consumer, {productId, quantity}: ProductQuantity): void {
    const {pegged, onHand, unpegged} = this.getSources(consumer, productId);
    let remaining = quantity;
    for (const source of [...pegged, onHand, unpegged]) {
      const allocated = Math.min(remaining, this.getUnallocated(source));
      this.allocatedBySource.set(source.key, this.getAllocated(source) + allocated);
      remaining -= allocated;
    }
  }

  private getAllocated({key}: Source): number {
    return this.allocatedBySource.get(key) ?? 0;
  }

  private getUnallocated(source: Source): number {
    return source.quantity - this.getAllocated(source);
  }

  private getSources({warehouseId, demandIds}: Consumer, productId: string): ProductSources {
    const stock = this.sources.getStock(productId);
    const supplies = this.suppliesByProduct.get(productId) ?? [];
    return {
      pegged: demandIds.map(demandId => ({
        key: `${productId}/pegged/${demandId}`,
        quantity: sumIncoming(supplies.filter(supply => supply.demandId === demandId)),
      })),
      onHand: {
        key: `${productId}/onHand/${warehouseId}`,
        quantity: getAvailable(stock, warehouseId),
      },
      unpegged: {
        key: `${productId}/unpegged`,
        quantity: Math.max(0, stock.incoming - sumIncoming(supplies)),
      },
    };
  }
}
