import type {ReactNode} from 'react';
import type {ButtonProps} from '../../components/base/Button';
import type {IconAction} from '../../components/base/IconButton';
import type {OptionalItems} from '../../components/base/optionalItems';
import type {MenuItem} from '../../components/overlays/MenuSheet';

/** What the caller may do to a quote or order, by where its screen shows it. */
export interface DetailActions {
  barActions: OptionalItems<IconAction>;
  buttons: OptionalItems<ButtonProps>;
  menu: OptionalItems<MenuItem>;
  /** The sheets that the actions open. */
  overlays: ReactNode;
}
