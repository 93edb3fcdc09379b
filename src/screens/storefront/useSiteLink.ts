import {getSiteUrl} from '../../../domain/storefront/urls';
import {showError} from '../../components/overlays/dialogs';
import {useServices} from '../../services/ServicesContext';
import {useCaller} from '../../store/MemberContext';

interface SiteLink {
  openLink: () => Promise<unknown>;
  shareLink: () => Promise<unknown>;
}

/** Returns null while the storefront is off. */
export function useSiteLink(pagePath = ''): SiteLink | null {
  const {storefrontUrl, openUrl, sharer} = useServices();
  const {company} = useCaller();
  if (!company.storefrontSlug) {
    return null;
  }
  const url = getSiteUrl(storefrontUrl, company.storefrontSlug) + pagePath;
  return {
    openLink: () => openUrl(url).catch(showError),
    shareLink: () => sharer.share({subject: company.name, message: url}).catch(showError),
  };
}
