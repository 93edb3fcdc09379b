import {compact} from 'es-toolkit';
import {isPositive, readTypedNumber} from '../../../../domain/core/decimal';
import {AppError} from '../../../../domain/core/errors';
import {confirmAction, showError} from '../../../components/overlays/dialogs';
import {translate} from '../../../locales/i18n';
import type {EditorState} from './useEditorState';

/** Before a document goes to the customer, asks about the lines that the user may have overlooked. */
export async function confirmOpenLines({form, lines: {entries}}: EditorState): Promise<boolean> {
  const lines = form.getValues('lines');
  if (lines.every(line => !line.productId)) {
    showError(new AppError('quotes.nothingOffered'));
    return false;
  }
  const unmatchedCount = lines.filter(
    ({id, productId}) => !productId && !entries.some(entry => entry.id === id && entry.isDeclined),
  ).length;
  const assumedCount = entries.filter(entry => entry.isQuantityAssumed).length;
  const unpricedCount = lines.filter(
    line => line.productId && !isPositive(readTypedNumber(line.unitPrice)),
  ).length;
  const warnings = compact([
    unmatchedCount > 0 && translate('quotes.editor.unmatchedWarning', {count: unmatchedCount}),
    unpricedCount > 0 && translate('quotes.editor.unpricedWarning', {count: unpricedCount}),
    assumedCount > 0 && translate('quotes.editor.assumedWarning', {count: assumedCount}),
  ]);
  return (
    warnings.length === 0 ||
    confirmAction({
      title: translate('quotes.editor.warningTitle'),
      message: warnings.join('\n'),
      confirmLabel: translate('quotes.editor.continue'),
      cancelLabel: translate('core.keepEditing'),
    })
  );
}

/** An order cannot hold a line without a product. Resolves to false when the user keeps such lines to match them. */
export async function removeUnmatchedLines({lines}: EditorState): Promise<boolean> {
  const unmatchedEntries = lines.entries.filter(entry => entry.status !== 'matched');
  if (unmatchedEntries.length === 0) {
    return true;
  }
  const isConfirmed = await confirmAction({
    title: translate('quotes.editor.warningTitle'),
    message: translate('quotes.editor.unmatchedInOrder', {count: unmatchedEntries.length}),
    confirmLabel: translate('core.remove'),
    cancelLabel: translate('core.keepEditing'),
    isDestructive: true,
  });
  if (isConfirmed) {
    lines.removeLines(unmatchedEntries);
  }
  return isConfirmed;
}
