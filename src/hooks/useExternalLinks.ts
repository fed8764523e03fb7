import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useToast } from '../components/ui/useToast';
import { toMailUrl, toPhoneUrl } from './contactUrls';

const MAP_SEARCH_URL = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/search?query=',
});

interface ExternalLinks {
  /** `query` is an address or "lat,lng". */
  openMap: (query: string) => void;
  callPhone: (phone: string) => void;
  writeEmail: (email: string) => void;
}

export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation('problems');
  const showToast = useToast();

  // openURL rejects when no installed app handles the scheme.
  function openUrl(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast(t('unknown'), { isError: true }),
    );
  }

  return {
    openMap: query => openUrl(MAP_SEARCH_URL + encodeURIComponent(query)),
    callPhone: phone => openUrl(toPhoneUrl(phone)),
    writeEmail: email => openUrl(toMailUrl(email)),
  };
}
