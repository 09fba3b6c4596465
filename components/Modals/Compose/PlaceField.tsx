import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {countryName} from '../../../locales/phrases';
import type {Place} from '../../../types/post';
import {PickField} from './PickField';
import {PlaceSheet} from './PlaceSheet';

interface PlaceFieldProps {
  place: Place | null;
  onChange(place: Place | null): void;
}

export const PlaceField = ({place, onChange}: PlaceFieldProps) => {
  const {t} = useTranslation('wrist');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <PickField
        icon={faLocationDot}
        label={t('compose.place')}
        placeholder={t('compose.addPlace')}
        hint={t('compose.placeHint')}
        value={place?.name}
        onPress={() => setIsChoosing(true)}
        clear={{label: t('compose.removePlace'), onPress: () => onChange(null)}}
      />
      {isChoosing && (
        <PlaceSheet
          onCity={({name, country, lat, lng}) =>
            onChange({name: `${name}, ${countryName(country)}`, lat, lng})
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
