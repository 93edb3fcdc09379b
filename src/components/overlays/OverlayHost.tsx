import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {useTranslate} from '../../locales/i18n';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Notice} from '../blocks/Notice';
import {ActionBar} from '../frame/ActionBar';
import {useDialogStore} from './dialogs';
import {useOverlayStore} from './Overlay';
import {Sheet} from './Sheet';

const TOAST_DURATION_MS = 3000;

function ConfirmationSheet(): ReactNode {
  const t = useTranslate();
  const dialog = useDialogStore(state => state.dialog);
  if (!dialog) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('core.cancel'),
    isDestructive,
    outcome,
    resolve,
  } = dialog;
  const confirmVariant = outcome === 'failure' ? 'primary' : 'commit';

  function closeDialog(isConfirmed: boolean): void {
    useDialogStore.setState({dialog: null});
    resolve(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onClose={() => closeDialog(false)}
      footer={
        <ActionBar
          actions={[
            cancelLabel && {
              label: cancelLabel,
              variant: 'secondary',
              onPress: () => closeDialog(false),
            },
            {
              label: confirmLabel,
              variant: isDestructive ? 'danger' : confirmVariant,
              onPress: () => closeDialog(true),
            },
          ]}
        />
      }>
      {message && outcome ? (
        <Notice tone={outcome === 'success' ? 'success' : 'danger'} title={message} />
      ) : (
        <Text style={layout.gutter}>{message}</Text>
      )}
    </Sheet>
  );
}

function Toast(): ReactNode {
  const toast = useDialogStore(state => state.toast);
  return (
    toast && (
      <Snackbar
        key={toast.message}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => useDialogStore.setState({toast: null})}
        wrapperStyle={styles.toastPosition}
        style={styles.toast}>
        {toast.message}
      </Snackbar>
    )
  );
}

/** Hosts sheets, dialogs and toasts. Mount it inside every provider that their content needs. */
export function OverlayHost({children}: {children: ReactNode}): ReactNode {
  const isCovered = useOverlayStore(state => state.ids.length > 0);
  useEffect(() => () => useDialogStore.setState({dialog: null, toast: null}), []);
  return (
    <View style={layout.fill}>
      <Portal.Host>
        <View aria-hidden={isCovered} style={layout.fill}>
          {children}
        </View>
        <Toast />
        <ConfirmationSheet />
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clears a totals band and an action bar.
  toastPosition: {bottom: 120},
  toast: {pointerEvents: 'none'},
});
