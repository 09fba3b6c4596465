import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {useColors} from '../../styles/theme';
import type {ColorName} from '../../styles/tokens';

export type IconShape = IconDefinition;

interface IconProps {
  icon: IconShape;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(({icon, color = 'muted', size = 16}: IconProps) => (
  <FontAwesomeIcon icon={icon} color={useColors()[color]} size={size} />
));
