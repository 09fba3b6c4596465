import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../lib/Services/runtimeService';
import {showToast} from '../../lib/Services/toastService';
import {MARKET_SOURCES} from '../../types/listing';
import type {ScreenProps} from '../../types/navigation';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {LogoHeading} from '../Common/LogoHeading';
import {Page} from '../Common/Page';
import {Section} from '../Common/Section';
import {MarketCredits} from '../Modals/MarketCredits';

const POLICIES = ['privacy', 'terms', 'deletion'] as const;

export const AboutScreen = ({navigation}: ScreenProps<'About'>) => {
  const {t} = useTranslation(['about', 'policies', 'common']);
  const {links, supportEmail} = useRuntime();

  const handleContact = () =>
    links
      .open(`mailto:${supportEmail}`)
      .catch(() => showToast({text: t('writeTo', {address: supportEmail})}));

  return (
    <Page>
      <LogoHeading title={t('common:appName')} hint={t('tagline')} />
      <RowGroup>
        {POLICIES.map(policy => (
          <ListRow
            key={policy}
            icon={faFileLines}
            title={t(`policies:${policy}.title`)}
            onPress={() => navigation.navigate('Policy', {policy})}
          />
        ))}
        <ListRow
          icon={faEnvelope}
          title={t('contact')}
          hint={supportEmail}
          onPress={handleContact}
        />
      </RowGroup>
      <Section title={t('creditsTitle')}>
        <RowGroup>
          {t('credits', {returnObjects: true}).map(credit => (
            <ListRow
              key={credit.title}
              title={credit.title}
              hint={credit.text}
            />
          ))}
        </RowGroup>
      </Section>
      <MarketCredits sources={MARKET_SOURCES} />
    </Page>
  );
};
