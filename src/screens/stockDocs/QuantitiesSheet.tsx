import {useState, type ReactNode} from 'react';
import type {VersionedInput} from '../../../domain/core/inputs';
import type {ProductLine} from '../../../domain/core/productLines';
import {Paragraph} from '../../components/blocks/containers';
import {FormSheet} from '../../components/forms/FormScreen';
import {QuantityRow} from '../../components/forms/QuantityRow';
import {useCommandForm} from '../../hooks/useCommandForm';
import {formatUnits} from '../../locales/format';

interface QuantitiesSheetProps {
  operation: 'shipping.releaseLocks' | 'stockDocs.resend';
  record: VersionedInput;
  /** A verb that names the action. It titles the sheet and its button. */
  label: string;
  message: string;
  fieldLabel: string;
  /** Each line's `quantity` prefills its field, unless `startsAtZero` is set. */
  lines: readonly ProductLine[];
  startsAtZero?: boolean;
  onClose: () => void;
}

/** Asks for a quantity of each product and runs `operation` with them. */
export function QuantitiesSheet({
  operation,
  record,
  label,
  message,
  fieldLabel,
  lines: initialLines,
  startsAtZero,
  onClose,
}: QuantitiesSheetProps): ReactNode {
  // Fixed at mount, so that a reload never moves a typed quantity to another product.
  const [lines] = useState(initialLines);
  const commandForm = useCommandForm(
    operation,
    {
      id: record.id,
      version: record.version,
      lines: lines.map(({productId, quantity}) => ({
        productId,
        quantity: startsAtZero ? 0 : quantity,
      })),
    },
    {onSaved: onClose},
  );
  return (
    <FormSheet title={label} submitLabel={label} commandForm={commandForm} onClose={onClose}>
      <Paragraph>{message}</Paragraph>
      {lines.map((line, index) => (
        <QuantityRow
          key={line.productId}
          control={commandForm.control}
          name={`lines.${index}.quantity`}
          product={line}
          label={fieldLabel}
          limitText={formatUnits(line.quantity, line.unit)}
        />
      ))}
    </FormSheet>
  );
}
