import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {directionsUrls, openFirst} from '../../lib/Helpers/handOffHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {fullAddressOf} from '../../locales/dealerPhrases';
import type {Dealer} from '../../types/dealer';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Sheet} from '../Common/Sheet';

interface Unopened {
  kind: 'directions' | 'call' | 'website';
  textsToCopy: string[];
}

/** Hands a dealer to other apps. Render `fallback`, which shows what to copy when none opens. */
export function useHandOff() {
  const {t} = useTranslation('dealers');
  const {links} = useRuntime();
  const [unopened, setUnopened] = useState<Unopened | null>(null);

  async function open(
    kind: Unopened['kind'],
    urls: string[],
    textsToCopy: string[],
  ) {
    if (!(await openFirst(links, urls))) {
      setUnopened({kind, textsToCopy});
    }
  }

  return {
    getDirections: (dealer: Dealer) =>
      open('directions', directionsUrls(dealer, links.system), [
        `${dealer.name}, ${fullAddressOf(dealer)}`,
        `${dealer.lat}, ${dealer.lng}`,
      ]),
    call: (phone: string) => open('call', [`tel:${phone}`], [phone]),
    visit: (website: string) => open('website', [website], [website]),
    fallback: unopened && (
      <Sheet
        title={t(`unopened.${unopened.kind}`)}
        onClose={() => setUnopened(null)}>
        {unopened.textsToCopy.map(text => (
          <Card key={text}>
            <AppText selectable>{text}</AppText>
          </Card>
        ))}
        <AppText variant="detail" color="muted">
          {t('unopened.hint')}
        </AppText>
      </Sheet>
    ),
  };
}
