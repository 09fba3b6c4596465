import {faLocationCrosshairs} from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findNearestCity,
  useCitySearch,
} from '../../../lib/Services/placesService';
import {usePosition} from '../../../lib/Services/positionService';
import {countryName} from '../../../locales/phrases';
import type {City} from '../../../types/place';
import {Button} from '../../Common/Button';
import {FailureText} from '../../Common/FailureText';
import {SuggestionSheet} from './SuggestionSheet';

interface PlaceSheetProps {
  onCity(city: City): void;
  onClose(): void;
}

export const PlaceSheet = ({onCity, onClose}: PlaceSheetProps) => {
  const {t} = useTranslation('wrist');
  const [text, setText] = useState('');
  const cities = useCitySearch(text);
  const readPosition = usePosition();
  const locate = useMutation({
    mutationFn: () => readPosition().then(findNearestCity),
  });

  const handleLocated = (city: City) => {
    onCity(city);
    onClose();
  };

  return (
    <SuggestionSheet
      title={t('compose.addPlace')}
      searchLabel={t('compose.searchCity')}
      noMatch={t('compose.noCity')}
      text={text}
      onText={setText}
      query={cities}
      suggestions={cities.data?.map(city => ({
        title: city.name,
        hint: [city.region, countryName(city.country)]
          .filter(Boolean)
          .join(', '),
        onChoose: () => onCity(city),
      }))}
      onClose={onClose}>
      <Button
        kind="secondary"
        icon={faLocationCrosshairs}
        label={t('compose.currentCity')}
        isBusy={locate.isPending}
        onPress={() => locate.mutate(undefined, {onSuccess: handleLocated})}
      />
      <FailureText error={locate.error} />
    </SuggestionSheet>
  );
};
