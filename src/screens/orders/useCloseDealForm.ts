import {isEqual} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {buildInstallments} from '../../../domain/collections/installments';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {addDays} from '../../../domain/core/dates';
import {isPositive} from '../../../domain/core/decimal';
import {DEFAULT_LEAD_TIME_DAYS} from '../../../domain/orders/lifecycle';
import type {CloseDealInput} from '../../../domain/orders/operations';
import type {SalesDocument} from '../../../domain/orders/records';
import {useCommandForm, type CommandForm} from '../../hooks/useCommandForm';
import {getToday} from '../../store/companyClock';

interface CloseDealForm {
  commandForm: CommandForm<CloseDealInput>;
  hasInstallments: boolean;
  hasShipment: boolean;
  toggleInstallments: (isOn: boolean) => void;
  toggleShipment: (isOn: boolean) => void;
  applyPaymentTerms: () => void;
  applyShipDate: () => void;
}

export function useCloseDealForm(
  {id, version, total, currency, exchangeRate, paymentTerms}: SalesDocument,
  onSaved: () => void,
): CloseDealForm {
  const defaultShipment = {
    warehouseId: DEFAULT_WAREHOUSE_ID,
    shipDate: addDays(getToday(), DEFAULT_LEAD_TIME_DAYS),
  };

  function proposeInstallments(
    values: Pick<CloseDealInput, 'paymentTerms' | 'shipment'>,
  ): CloseDealInput['installments'] {
    const {shipDate} = values.shipment ?? defaultShipment;
    return isPositive(total)
      ? buildInstallments(total, values.paymentTerms, getToday(), shipDate)
      : null;
  }

  const terms = {id, version, exchangeRate, paymentTerms, shipment: defaultShipment};
  const initialInstallments = proposeInstallments(terms);
  const lastProposal = useRef(initialInstallments);
  const commandForm = useCommandForm(
    'orders.closeDeal',
    {...terms, installments: initialInstallments},
    {onSaved},
  );
  const {form, control} = commandForm;
  const [installments, shipment] = useWatch({control, name: ['installments', 'shipment']});

  function applyChanges(changes: Partial<CloseDealInput>): void {
    form.reset({...form.getValues(), ...changes}, {keepDefaultValues: true});
  }

  function toggleInstallments(isOn: boolean): void {
    lastProposal.current = proposeInstallments(form.getValues());
    applyChanges({installments: isOn ? lastProposal.current : null});
  }

  // A rate or a plan that was typed before a conflict does not fit another currency or total.
  const reloadRate = useEffectEvent(() => form.setValue('exchangeRate', exchangeRate));
  const reloadInstallments = useEffectEvent(() => toggleInstallments(installments !== null));
  useEffect(() => reloadRate(), [currency]);
  useEffect(() => reloadInstallments(), [total]);

  return {
    commandForm,
    hasInstallments: installments !== null,
    hasShipment: shipment !== null,
    toggleInstallments,
    toggleShipment: isOn => applyChanges({shipment: isOn ? defaultShipment : null}),
    applyPaymentTerms: () => toggleInstallments(installments !== null),
    applyShipDate() {
      // A plan that the user has edited keeps its dates.
      if (isEqual(form.getValues('installments'), lastProposal.current)) {
        toggleInstallments(true);
      }
    },
  };
}
