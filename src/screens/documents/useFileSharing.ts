import {useMutation} from '@tanstack/react-query';
import type {FileOptions, RenderedDocument} from '../../../domain/documents/operations';
import type {ButtonProps} from '../../components/base/Button';
import {describeError} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {useOfflineReason} from '../../store/connectivity';

/** 'email' attaches the PDF to a prepared message. */
type Delivery = FileOptions['format'] | 'email';

type RenderedParts = Pick<RenderedDocument, 'attachment'> &
  Partial<Pick<RenderedDocument, 'email'>>;

interface FileSharing {
  getButton: (delivery: Delivery) => ButtonProps;
  errorMessage: string | undefined;
}

/** Hands a server-rendered file to the share sheet or the mail app. `onShared` runs unless the user cancels. */
export function useFileSharing(
  renderFile: (format: FileOptions['format']) => Promise<RenderedParts>,
  onShared: () => void,
): FileSharing {
  const t = useTranslate();
  const services = useServices();
  const disabledReason = useOfflineReason();

  async function deliverFile(delivery: Delivery): Promise<void> {
    const {attachment, email} = await renderFile(delivery === 'xlsx' ? 'xlsx' : 'pdf');
    const file =
      attachment.format === 'pdf'
        ? await services.renderPdf(attachment.html, attachment.baseName)
        : attachment.file;
    const isShared =
      delivery === 'email' && email
        ? await services.sharer.composeEmail({
            file,
            recipient: email.recipient,
            subject: email.subject,
            message: email.body,
          })
        : await services.sharer.share({file});
    if (isShared) {
      onShared();
    }
  }

  const sharing = useMutation({mutationFn: deliverFile});
  return {
    getButton: delivery => ({
      label: t(`documents.deliveries.${delivery}`),
      onPress() {
        if (!sharing.isPending) {
          sharing.mutate(delivery);
        }
      },
      isLoading: sharing.isPending && sharing.variables === delivery,
      disabledReason,
    }),
    errorMessage: sharing.error ? describeError(sharing.error) : undefined,
  };
}
