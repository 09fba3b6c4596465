import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {Page} from '../Common/Page';
import {Section} from '../Common/Section';

export const PolicyScreen = ({navigation, route}: ScreenProps<'Policy'>) => {
  const {t} = useTranslation('policies');
  const {title, sections} = t(route.params.policy, {returnObjects: true});

  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <Page>
      {sections.map(({heading, paragraphs}) => (
        <Section key={heading} title={heading}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </Section>
      ))}
    </Page>
  );
};
