import {useTranslation} from 'react-i18next';
import type {Dealer} from '../../types/dealer';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Section} from '../Common/Section';

interface DealerContactProps {
  dealer: Dealer;
}

export const DealerContact = ({
  dealer: {phoneLabel, website},
}: DealerContactProps) => {
  const {t} = useTranslation('dealers');
  const host = website?.replace(/^https?:\/\/(www\.)?|\/.*/g, '');
  const lines = [phoneLabel, host].filter(Boolean);
  return (
    lines.length > 0 && (
      <Section title={t('detail.contact')}>
        <Card>
          {lines.map(line => (
            <AppText key={line} selectable>
              {line}
            </AppText>
          ))}
        </Card>
      </Section>
    )
  );
};
