import type {Reply} from '../../api/callOperation';

export type RouteReply = Reply<'routes.get'>;

export type ComponentReply = RouteReply['bom'][number];

/** What the editor shows about a component. */
export type ComponentInfo = Pick<
  ComponentReply,
  'productId' | 'sku' | 'name' | 'unit' | 'unitCost'
>;
