import type {ReactNode} from 'react';
import type {Contact} from '../../../domain/customers/records';
import {IconButton} from '../../components/base/IconButton';
import {ListRow} from '../../components/blocks/ListRow';
import {showToast} from '../../components/overlays/dialogs';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';

export function ContactRow({contact: {name, email, phone}}: {contact: Contact}): ReactNode {
  const t = useTranslate();
  const {openUrl} = useServices();
  const title = name || email || phone;

  function openLink(url: string): Promise<void> {
    return openUrl(url).catch(() => showToast(t('customers.cannotOpenLink')));
  }

  if (!title) {
    return null;
  }
  return (
    <ListRow
      title={title}
      facts={[email, phone].filter(fact => fact !== title)}
      trailing={
        <>
          {phone !== '' && (
            <IconButton
              icon="phone-outline"
              background="strip"
              label={t('customers.call', {name: title})}
              onPress={() => openLink(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
            />
          )}
          {email !== '' && (
            <IconButton
              icon="email-outline"
              background="strip"
              label={t('customers.write', {name: title})}
              onPress={() =>
                openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
              }
            />
          )}
        </>
      }
    />
  );
}
